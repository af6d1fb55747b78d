import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function ScheduleFormScreen() {
  return (
    <Screen header={<Header title="ScheduleForm" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
