export { CutoutBanner } from './components/CutoutBanner';
export { requestCutout } from './cutouts.thunks';
