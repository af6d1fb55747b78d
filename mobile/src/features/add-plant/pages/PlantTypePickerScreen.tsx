import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function PlantTypePickerScreen() {
  return (
    <Screen header={<Header title="PlantTypePicker" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
