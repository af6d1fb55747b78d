import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function JournalEntryScreen() {
  return (
    <Screen header={<Header title="JournalEntry" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
