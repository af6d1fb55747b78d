import {
  CARE_TYPES,
  countDaysBetween,
  findEarliestDueDay,
  type PlannedReminder,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import type { Reminder, ReminderLabels } from '../../platform/ReminderScheduler';

const MAX_LISTED_PLANTS = 4;

const t = i18n.getFixedT(null, 'reminders');

type ReminderText = Pick<Reminder, 'title' | 'body'>;
type NicknameLookup = (plantId: string) => string;

/** Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return [items.slice(0, -1).join(', '), t(conjunction), items.at(-1)].join(' ');
}

function listCareNames({ tasks }: PlannedReminder): string[] {
  const types = CARE_TYPES.filter(type => tasks.some(task => task.type === type));
  return types.map(type => t(`care.${type}`));
}

function formatPlantText(reminder: PlannedReminder, nickname: string): ReminderText {
  const care = formatList(listCareNames(reminder), 'and');
  const dueOn = findEarliestDueDay(reminder.tasks) ?? reminder.day;
  const overdueDayCount = countDaysBetween(dueOn, reminder.day);
  return {
    title: t('plant.title', { nickname }),
    body:
      overdueDayCount > 0
        ? t('plant.overdue', { care, count: overdueDayCount })
        : t('plant.due', { care }),
  };
}

function formatSummaryText(reminder: PlannedReminder, getNickname: NicknameLookup): ReminderText {
  const plantIds = [...new Set(reminder.tasks.map(task => task.plantId))];
  const plantCount = plantIds.length;
  const names = plantIds.slice(0, MAX_LISTED_PLANTS).map(getNickname);
  if (plantCount > names.length) {
    names.push(t('summary.unlisted', { plantCount: plantCount - names.length }));
  }
  const isRemainder = reminder.kind === 'summary' && reminder.groupId !== null;
  return {
    title: t(isRemainder ? 'summary.remainderTitle' : 'summary.title', { plantCount }),
    body: t('summary.due', {
      care: formatList(listCareNames(reminder), 'or'),
      names: formatList(names, 'and'),
    }),
  };
}

export function formatReminderText(
  reminder: PlannedReminder,
  getNickname: NicknameLookup,
): ReminderText {
  return reminder.plantId === null
    ? formatSummaryText(reminder, getNickname)
    : formatPlantText(reminder, getNickname(reminder.plantId));
}

export function getReminderLabels(): ReminderLabels {
  return { channelName: t('channelName'), actionTitles: t('actions', { returnObjects: true }) };
}
