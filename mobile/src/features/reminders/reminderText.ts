import {
  CARE_TYPES,
  type CareType,
  countDaysBetween,
  findEarliestDueDay,
  type PlannedReminder,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import type { Reminder, ReminderLabels } from '../../platform/ReminderScheduler';

const MAX_LISTED_PLANTS = 4;

type ReminderText = Pick<Reminder, 'title' | 'body'>;

interface TextContext {
  words: Record<CareType | 'and', string>;
  getNickname: (plantId: string) => string;
}

/** Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], { words }: TextContext): string {
  if (items.length < 2) return items.join('');
  return [items.slice(0, -1).join(', '), words.and, items.at(-1)].join(' ');
}

function formatCareTypes({ tasks }: PlannedReminder, context: TextContext): string {
  const types = CARE_TYPES.filter(type => tasks.some(task => task.type === type));
  const names = types.map(type => context.words[type]);
  return formatList(names, context);
}

function formatPlantBody(reminder: PlannedReminder, context: TextContext): string {
  const care = formatCareTypes(reminder, context);
  const dueOn = findEarliestDueDay(reminder.tasks) ?? reminder.day;
  const overdueDayCount = countDaysBetween(dueOn, reminder.day);
  return overdueDayCount > 0
    ? i18n.t('reminders:plant.overdue', { care, count: overdueDayCount })
    : i18n.t('reminders:plant.due', { care });
}

function formatSummaryText(reminder: PlannedReminder, context: TextContext): ReminderText {
  const plantIds = [...new Set(reminder.tasks.map(task => task.plantId))];
  const names = plantIds.slice(0, MAX_LISTED_PLANTS).map(context.getNickname);
  const unlistedCount = plantIds.length - names.length;
  const care = formatCareTypes(reminder, context);
  const titleKey = reminder.kind === 'summary' && reminder.groupId ? 'remainderTitle' : 'title';
  return {
    title: i18n.t(`reminders:summary.${titleKey}`, { plantCount: plantIds.length }),
    body:
      unlistedCount > 0
        ? i18n.t('reminders:summary.partialList', { care, names: names.join(', '), unlistedCount })
        : i18n.t('reminders:summary.fullList', {
            care,
            names: formatList(names, context),
          }),
  };
}

/** Looks the recurring words up once per plan, since each `t` call is slow on an interpreter. */
export function createReminderFormatter(getNickname: TextContext['getNickname']) {
  const context = { words: i18n.t('reminders:words', { returnObjects: true }), getNickname };
  return (reminder: PlannedReminder): ReminderText => {
    if (reminder.plantId === null) return formatSummaryText(reminder, context);
    return {
      title: i18n.t('reminders:plant.title', { nickname: getNickname(reminder.plantId) }),
      body: formatPlantBody(reminder, context),
    };
  };
}

export function getReminderLabels(): ReminderLabels {
  return {
    channelName: i18n.t('reminders:channelName'),
    actionTitles: i18n.t('reminders:actions', { returnObjects: true }),
  };
}
