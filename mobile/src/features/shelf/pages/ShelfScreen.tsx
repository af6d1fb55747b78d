import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../shared/navigation';
import { FloatingButton, Screen } from '../../../shared/ui';
import { selectPlants, useAppSelector } from '../../../store';
import { EmptyShelf } from '../components/EmptyShelf';
import { PlantList } from '../components/PlantList';
import { ShelfHeader } from '../components/ShelfHeader';

export function ShelfScreen({ navigation }: ScreenProps<'Shelf'>) {
  const { t } = useTranslation('shelf');
  const plantCount = useAppSelector(state => selectPlants(state).length);
  const [query, setQuery] = useState<string | null>(null);
  const addPlant = () => navigation.navigate('AddPlant');

  if (plantCount === 0) return <EmptyShelf onAddPlant={addPlant} />;
  return (
    <Screen header={<ShelfHeader plantCount={plantCount} query={query} onQueryChange={setQuery} />}>
      <PlantList query={query ?? ''} />
      <FloatingButton icon="plus" label={t('addPlant')} onPress={addPlant} />
    </Screen>
  );
}
