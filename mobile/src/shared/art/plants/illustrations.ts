import { drawAfricanViolet } from './africanViolet';
import { drawAlocasia } from './alocasia';
import { drawAloe } from './aloe';
import { drawAnthurium } from './anthurium';
import { drawBasil } from './basil';
import { drawBegonia } from './begonia';
import { drawBirdOfParadise } from './birdOfParadise';
import { drawBirdsNestFern } from './birdsNestFern';
import { drawBostonFern } from './bostonFern';
import { drawBromeliad } from './bromeliad';
import { drawCactus } from './cactus';
import { drawCalathea } from './calathea';
import { drawDracaena } from './dracaena';
import { drawEcheveria } from './echeveria';
import { drawFanPalm } from './fanPalm';
import { drawFiddleLeafFig } from './fiddleLeafFig';
import { drawIvy } from './ivy';
import { drawJadePlant } from './jadePlant';
import { drawMoneyTree } from './moneyTree';
import { drawMonstera } from './monstera';
import { drawMothOrchid } from './mothOrchid';
import { drawParlorPalm } from './parlorPalm';
import { drawPeaceLily } from './peaceLily';
import { drawPilea } from './pilea';
import type { PlantDrawing } from './plantDrawing';
import { drawPothos } from './pothos';
import { drawRosemary } from './rosemary';
import { drawRubberPlant } from './rubberPlant';
import { drawSnakePlant } from './snakePlant';
import { drawSpiderPlant } from './spiderPlant';
import { drawStringOfPearls } from './stringOfPearls';
import { drawTradescantia } from './tradescantia';
import { drawZzPlant } from './zzPlant';

/** In display order. Plant records store these ids, so never rename or remove one. */
export const ILLUSTRATION_IDS = [
  'monstera',
  'snake-plant',
  'pothos',
  'spider-plant',
  'fiddle-leaf-fig',
  'rubber-plant',
  'zz-plant',
  'pilea',
  'calathea',
  'alocasia',
  'dracaena',
  'money-tree',
  'bird-of-paradise',
  'ivy',
  'tradescantia',
  'string-of-pearls',
  'peace-lily',
  'moth-orchid',
  'anthurium',
  'african-violet',
  'begonia',
  'bromeliad',
  'aloe',
  'echeveria',
  'cactus',
  'jade-plant',
  'boston-fern',
  'birds-nest-fern',
  'parlor-palm',
  'fan-palm',
  'basil',
  'rosemary',
] as const;
export type IllustrationId = (typeof ILLUSTRATION_IDS)[number];

export const DEFAULT_ILLUSTRATION_ID: IllustrationId = 'monstera';

export const ILLUSTRATIONS: Record<IllustrationId, () => PlantDrawing> = {
  monstera: drawMonstera,
  'snake-plant': drawSnakePlant,
  pothos: drawPothos,
  'spider-plant': drawSpiderPlant,
  'fiddle-leaf-fig': drawFiddleLeafFig,
  'rubber-plant': drawRubberPlant,
  'zz-plant': drawZzPlant,
  pilea: drawPilea,
  calathea: drawCalathea,
  alocasia: drawAlocasia,
  dracaena: drawDracaena,
  'money-tree': drawMoneyTree,
  'bird-of-paradise': drawBirdOfParadise,
  ivy: drawIvy,
  tradescantia: drawTradescantia,
  'string-of-pearls': drawStringOfPearls,
  'peace-lily': drawPeaceLily,
  'moth-orchid': drawMothOrchid,
  anthurium: drawAnthurium,
  'african-violet': drawAfricanViolet,
  begonia: drawBegonia,
  bromeliad: drawBromeliad,
  aloe: drawAloe,
  echeveria: drawEcheveria,
  cactus: drawCactus,
  'jade-plant': drawJadePlant,
  'boston-fern': drawBostonFern,
  'birds-nest-fern': drawBirdsNestFern,
  'parlor-palm': drawParlorPalm,
  'fan-palm': drawFanPalm,
  basil: drawBasil,
  rosemary: drawRosemary,
};
