import type { CareTask } from '@sunsill/core';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { ListRow } from '../../../shared/ui';
import { selectRecord, useAppSelector } from '../../../store';
import { CareThumbnail } from './CareThumbnail';
import { RowTile } from './RowTile';

interface TaskPreviewTileProps {
  task: CareTask;
  /** Shown after the care type. */
  detail: string;
}

/** A task without actions. Pressing it opens the plant. */
export function TaskPreviewTile({ task: { plantId, type }, detail }: TaskPreviewTileProps) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const plant = useAppSelector(state => selectRecord(state, 'plant', plantId));
  if (!plant) return null;

  return (
    <RowTile tint={type}>
      <ListRow
        title={plant.nickname}
        subtitle={t('taskPreview', { type: t(`type.${type}`), detail })}
        leading={<CareThumbnail plant={plant} type={type} />}
        onPress={() => navigation.navigate('PlantDetail', { plantId })}
      />
    </RowTile>
  );
}
