import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function AboutScreen() {
  return (
    <Screen header={<Header title="About" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
