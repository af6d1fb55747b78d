import type { PlantType } from '@sunsill/core';

import { drawAfricanViolet } from './africanViolet';
import { drawAlocasia } from './alocasia';
import { drawAloe } from './aloe';
import { drawAnthurium } from './anthurium';
import { drawBasil } from './basil';
import { drawBirdsNestFern } from './birdsNestFern';
import { drawBostonFern } from './bostonFern';
import { drawCactus } from './cactus';
import { drawCalathea } from './calathea';
import { drawDracaena } from './dracaena';
import { drawEcheveria } from './echeveria';
import { drawFanPalm } from './fanPalm';
import { drawFiddleLeafFig } from './fiddleLeafFig';
import { drawIvy } from './ivy';
import { drawJadePlant } from './jadePlant';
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
  'ivy',
  'tradescantia',
  'string-of-pearls',
  'peace-lily',
  'moth-orchid',
  'anthurium',
  'african-violet',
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

interface Illustration {
  plantType: PlantType;
  draw: () => PlantDrawing;
}

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = {
  monstera: { plantType: 'other', draw: drawMonstera },
  'snake-plant': { plantType: 'succulent', draw: drawSnakePlant },
  pothos: { plantType: 'trailing', draw: drawPothos },
  'spider-plant': { plantType: 'trailing', draw: drawSpiderPlant },
  'fiddle-leaf-fig': { plantType: 'other', draw: drawFiddleLeafFig },
  'rubber-plant': { plantType: 'other', draw: drawRubberPlant },
  'zz-plant': { plantType: 'other', draw: drawZzPlant },
  pilea: { plantType: 'other', draw: drawPilea },
  calathea: { plantType: 'other', draw: drawCalathea },
  alocasia: { plantType: 'other', draw: drawAlocasia },
  dracaena: { plantType: 'other', draw: drawDracaena },
  ivy: { plantType: 'trailing', draw: drawIvy },
  tradescantia: { plantType: 'trailing', draw: drawTradescantia },
  'string-of-pearls': { plantType: 'trailing', draw: drawStringOfPearls },
  'peace-lily': { plantType: 'flowering', draw: drawPeaceLily },
  'moth-orchid': { plantType: 'flowering', draw: drawMothOrchid },
  anthurium: { plantType: 'flowering', draw: drawAnthurium },
  'african-violet': { plantType: 'flowering', draw: drawAfricanViolet },
  aloe: { plantType: 'succulent', draw: drawAloe },
  echeveria: { plantType: 'succulent', draw: drawEcheveria },
  cactus: { plantType: 'succulent', draw: drawCactus },
  'jade-plant': { plantType: 'succulent', draw: drawJadePlant },
  'boston-fern': { plantType: 'fern', draw: drawBostonFern },
  'birds-nest-fern': { plantType: 'fern', draw: drawBirdsNestFern },
  'parlor-palm': { plantType: 'palm', draw: drawParlorPalm },
  'fan-palm': { plantType: 'palm', draw: drawFanPalm },
  basil: { plantType: 'herb', draw: drawBasil },
  rosemary: { plantType: 'herb', draw: drawRosemary },
};
