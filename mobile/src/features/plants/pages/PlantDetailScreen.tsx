import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function PlantDetailScreen() {
  return (
    <Screen header={<Header title="PlantDetail" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
