export { createOpenPlantAction } from './createOpenPlantAction';
export type * from './routes';
export { useAppNavigation } from './useAppNavigation';
