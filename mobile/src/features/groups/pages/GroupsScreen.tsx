import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function GroupsScreen() {
  return (
    <Screen header={<Header title="Groups" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
