import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function SchedulesScreen() {
  return (
    <Screen header={<Header title="Schedules" />}>
      <ScrollContent />
    </Screen>
  );
}
