import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../shared/navigation';
import { ActionBanner } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectPlantsWithoutWatering } from '../../care';

/** Offers a water schedule for `plantId` if it has none or, without `plantId`, for all such plants. */
export function MissingWateringBanner({ plantId }: { plantId?: string }) {
  const { t } = useTranslation('schedules');
  const navigation = useAppNavigation();
  const plants = useAppSelector(selectPlantsWithoutWatering).filter(
    ({ id }) => plantId === undefined || id === plantId,
  );
  const [firstPlant] = plants;
  if (!firstPlant) return null;

  const scope =
    plants.length === 1
      ? ({ scopeKind: 'plant', scopeId: firstPlant.id } as const)
      : ({ scopeKind: 'all' } as const);
  return (
    <ActionBanner
      icon="water-alert-outline"
      message={t('missingWatering.message', {
        count: plants.length,
        nickname: firstPlant.nickname,
      })}
      actionTitle={t('missingWatering.action')}
      onPress={() => navigation.navigate('ScheduleForm', { target: { type: 'water', ...scope } })}
    />
  );
}
