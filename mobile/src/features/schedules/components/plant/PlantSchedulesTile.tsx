import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../../shared/navigation';
import { Button, Column, SectionTile } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectCoveringSchedules } from '../../../care';
import { CoveringScheduleRow } from './CoveringScheduleRow';
import { RecentHistoryList } from './RecentHistoryList';

export function PlantSchedulesTile({ plantId }: { plantId: string }) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const coveringSchedules = useAppSelector(state => selectCoveringSchedules(state, plantId));

  function addSchedule() {
    navigation.navigate('ScheduleForm', { target: { scopeKind: 'plant', scopeId: plantId } });
  }

  const addButton = (
    <Button
      title={t('plant.add')}
      label={t('add')}
      icon="plus"
      variant="tonal"
      isCompact
      onPress={addSchedule}
    />
  );
  return (
    <SectionTile title={t('title')} action={addButton}>
      <Column>
        {coveringSchedules.map(covering => (
          <CoveringScheduleRow key={covering.schedule.id} {...covering} />
        ))}
        <RecentHistoryList plantId={plantId} />
      </Column>
    </SectionTile>
  );
}
