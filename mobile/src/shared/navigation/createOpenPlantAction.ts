import { StackActions } from '@react-navigation/native';

import type { RootRoutes } from './routes';

/** Closes every screen above the tabs and shows the plant on the Shelf tab. */
export function createOpenPlantAction(plantId: string) {
  const params: RootRoutes['Tabs'] = {
    screen: 'ShelfTab',
    params: { screen: 'PlantDetail', params: { plantId }, initial: false, pop: true },
  };
  return StackActions.popTo('Tabs', params);
}
