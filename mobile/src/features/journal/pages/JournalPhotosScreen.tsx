import { Header, Screen, ScrollContent } from '../../../shared/ui';

export function JournalPhotosScreen() {
  return (
    <Screen header={<Header title="JournalPhotos" hasBackButton />}>
      <ScrollContent />
    </Screen>
  );
}
