import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function AddPlantScreen() {
  return (
    <Screen header={<Header title="AddPlant" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
