import { useTranslation } from 'react-i18next';

import { SectionTile } from '../../../shared/ui';
import { CollectionsField, RoomField } from '../../groups';
import { usePlantField } from '../hooks/usePlantField';
import { DisplayModeField } from './DisplayModeField';

export function PlacementSection() {
  const { t } = useTranslation('plantForm');
  const room = usePlantField('plant.roomId');
  const collections = usePlantField('collectionIds');
  return (
    <SectionTile title={t('placement')}>
      <RoomField value={room.value} onChange={room.onChange} />
      <CollectionsField value={collections.value} onChange={collections.onChange} />
      <DisplayModeField />
    </SectionTile>
  );
}
