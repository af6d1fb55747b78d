export { PlantArt } from './PlantArt';
export { ILLUSTRATION_IDS } from './plants/illustrations';
export { DEFAULT_POT_ID, POT_IDS } from './pots/pots';
export { ShelfPlank } from './ShelfPlank';
export { suggestIllustrationId } from './suggestIllustrationId';
export { SunsillLogo } from './SunsillLogo';
export { WindowScene } from './WindowScene';
