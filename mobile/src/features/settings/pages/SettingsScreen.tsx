import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function SettingsScreen() {
  return (
    <Screen header={<Header title="Settings" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
