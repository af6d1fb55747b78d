import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_POT_ID, PlantArt, ShelfPlank } from '../../../shared/art';
import { Button, Column, EmptyState, Header, Screen, ScrollContent } from '../../../shared/ui';

const emptyShelfImage = (
  <Column align="center">
    <View style={{ opacity: 0.3 }}>
      <PlantArt illustrationId="monstera" potId={DEFAULT_POT_ID} size={150} />
    </View>
    <ShelfPlank width={236} />
  </Column>
);

export function EmptyShelf({ onAddPlant }: { onAddPlant: () => void }) {
  const { t } = useTranslation('shelf');
  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        <EmptyState image={emptyShelfImage} title={t('empty.title')} message={t('empty.message')}>
          <Button icon="plus" title={t('addPlant')} onPress={onAddPlant} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
