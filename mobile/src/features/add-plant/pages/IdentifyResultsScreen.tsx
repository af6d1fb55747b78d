import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function IdentifyResultsScreen() {
  return (
    <Screen header={<Header title="IdentifyResults" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
