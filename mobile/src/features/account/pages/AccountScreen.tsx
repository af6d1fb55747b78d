import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function AccountScreen() {
  return (
    <Screen header={<Header title="Account" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
