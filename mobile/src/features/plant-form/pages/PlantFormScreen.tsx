import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function PlantFormScreen() {
  return (
    <Screen header={<Header title="PlantForm" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
