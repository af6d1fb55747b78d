export { PlantArt } from './PlantArt';
export { ILLUSTRATION_IDS, type IllustrationId } from './plants/illustrations';
export { DEFAULT_POT_ID, POT_IDS, type PotId } from './pots/pots';
export { SHELF_PLANK_HEIGHT } from './scenery/plank';
export { ShelfPlank } from './ShelfPlank';
export { suggestIllustrationId } from './suggestIllustrationId';
export { SunsillLogo } from './SunsillLogo';
export { WindowScene } from './WindowScene';
