import type { Plant } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { formatDay } from '../../../i18n/formatDay';
import {
  Button,
  Column,
  IconCircle,
  type IconName,
  ListRow,
  SectionTile,
} from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';
import { selectPlantCollections } from '../plants.selectors';

const ORIGIN_ICONS: Record<Plant['origin'], IconName> = {
  bought: 'shopping-outline',
  gift: 'gift-outline',
  cutting: 'sprout-outline',
  unknown: 'calendar-blank-outline',
};

const ICON_SIZE = 40;

export function PlantFactsTile({ plant, onDelete }: { plant: Plant; onDelete: () => void }) {
  const { t } = useTranslation('plants');
  const room = useAppSelector(state => selectRecord(state, 'room', plant.roomId));
  const collections = useAppSelector(state => selectPlantCollections(state, plant.id));
  const collectionNames = collections.map(collection => collection.name).join(', ');
  const date = formatDay(plant.acquiredOn ?? plant.addedOn, 'dayMonthYear');
  const dateText = t(plant.acquiredOn ? 'about.acquiredOn' : 'about.addedOn', { date });
  const deleteButton = (
    <Button
      title={t('delete.button')}
      icon="trash-can-outline"
      variant="tonal"
      color="alert"
      isCompact
      onPress={onDelete}
    />
  );

  return (
    <SectionTile title={t('about.title')} action={deleteButton}>
      <Column>
        <ListRow
          leading={<IconCircle name={ORIGIN_ICONS[plant.origin]} size={ICON_SIZE} />}
          title={plant.origin === 'unknown' ? dateText : t(`about.origins.${plant.origin}`)}
          subtitle={plant.origin === 'unknown' ? undefined : dateText}
        />
        {room && (
          <ListRow
            leading={<IconCircle name="sofa-outline" size={ICON_SIZE} />}
            title={room.name}
            subtitle={t('about.room')}
          />
        )}
        {collections.length > 0 && (
          <ListRow
            leading={<IconCircle name="tag-multiple-outline" size={ICON_SIZE} />}
            title={collectionNames}
            subtitle={t('about.collections', { count: collections.length })}
          />
        )}
      </Column>
    </SectionTile>
  );
}
