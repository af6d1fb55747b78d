import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function TodayScreen() {
  return (
    <Screen header={<Header title="Today" />}>
      <ScrollContent />
    </Screen>
  );
}
