import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function SpeciesSearchScreen() {
  return (
    <Screen header={<Header title="SpeciesSearch" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
