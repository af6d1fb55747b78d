import type { CareAction, CareTask } from '@sunsill/core';

import { i18n } from '../../i18n';
import { formatDayCompact } from '../../i18n/formatDay';
import { type RootState, selectRecord, selectToday } from '../../store';
import { selectPlantTasks } from '../care';

const t = i18n.getFixedT(null, 'schedules');

/** "Monty watered. Next on 26 January." `state` must already include the action. */
export function describeCareResult(
  state: RootState,
  { plantId, type }: Pick<CareTask, 'plantId' | 'type'>,
  action: CareAction,
): string {
  const nickname = selectRecord(state, 'plant', plantId)?.nickname ?? '';
  if (action === 'snoozed') return t('feedback.snoozed', { nickname });

  const summary =
    action === 'done'
      ? t(`feedback.${type}`, { nickname })
      : t('feedback.skipped', { nickname, activity: t(`activity.${type}`) });
  const nextTask = selectPlantTasks(state, plantId).find(task => task.type === type);
  const today = selectToday(state);
  if (!nextTask || nextTask.dueOn <= today) return summary;
  return t('feedback.withNextDay', { summary, day: formatDayCompact(nextTask.dueOn, today) });
}
