import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function ScopePickerScreen() {
  return (
    <Screen header={<Header title="Choose a plant" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
