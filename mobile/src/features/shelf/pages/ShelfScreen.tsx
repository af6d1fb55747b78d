import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function ShelfScreen() {
  return (
    <Screen header={<Header title="Shelf" />}>
      <ScrollContent />
    </Screen>
  );
}
