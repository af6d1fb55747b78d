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

type Conjunction = 'and' | 'or';
type ReminderText = Pick<Reminder, 'title' | 'body'>;

interface TextContext {
  words: Record<CareType | Conjunction, string>;
  getNickname: (plantId: string) => string;
}

/** Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], conjunction: string): string {
  if (items.length < 2) return items.join('');
  return [items.slice(0, -1).join(', '), conjunction, items.at(-1)].join(' ');
}

function listCareNames({ tasks }: PlannedReminder, { words }: TextContext): string[] {
  return CARE_TYPES.filter(type => tasks.some(task => task.type === type)).map(type => words[type]);
}

function formatPlantBody(reminder: PlannedReminder, context: TextContext): string {
  const care = formatList(listCareNames(reminder, context), context.words.and);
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
  const care = formatList(listCareNames(reminder, context), context.words.or);
  const titleKey = reminder.kind === 'summary' && reminder.groupId ? 'remainderTitle' : 'title';
  return {
    title: i18n.t(`reminders:summary.${titleKey}`, { plantCount: plantIds.length }),
    body:
      unlistedCount > 0
        ? i18n.t('reminders:summary.partialList', { care, names: names.join(', '), unlistedCount })
        : i18n.t('reminders:summary.fullList', {
            care,
            names: formatList(names, context.words.and),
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
