import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function CareHistoryScreen() {
  return (
    <Screen header={<Header title="CareHistory" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
