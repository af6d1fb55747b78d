export { requestCutout } from './cutouts.thunks';
