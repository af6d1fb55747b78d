import {
  addDays,
  type Day,
  getLatestDay,
  getLocalDay,
  getLocalTimestamp,
  getSeason,
  type Hemisphere,
  type Timestamp,
} from '../calendar';
import { type CareTask, findEarliestDueDay, groupBy, isSuspendedInWinter } from '../care';

export interface LocalMoment {
  now: Timestamp;
  timeZone: string;
  hemisphere: Hemisphere;
}

export interface ReminderDay {
  day: Day;
  /** Never empty. */
  tasks: CareTask[];
}

/**
 * Lists the next `dayCount` days on which a task is due or overdue if the user does nothing.
 * Today's entry omits the tasks whose time of day has passed.
 */
export function listReminderDays(
  tasks: readonly CareTask[],
  dayCount: number,
  { now, timeZone, hemisphere }: LocalMoment,
): ReminderDay[] {
  const earliestDueOn = findEarliestDueDay(tasks);
  if (earliestDueOn === null) return [];

  const today = getLocalDay(now, timeZone);
  const omitPastSlots = (dueTasks: CareTask[]) =>
    [...groupBy(dueTasks, ({ timeOfDay }) => timeOfDay)]
      .filter(([timeOfDay]) => getLocalTimestamp(today, timeOfDay, timeZone) > now)
      .flatMap(([, slotTasks]) => slotTasks);
  const winterTasks = tasks.filter(task => !isSuspendedInWinter(task));

  // An open task stays due on every later day outside winter, so the loop terminates.
  const reminderDays: ReminderDay[] = [];
  let day = getLatestDay(today, earliestDueOn);
  while (reminderDays.length < dayCount) {
    const seasonTasks = getSeason(day, hemisphere) === 'winter' ? winterTasks : tasks;
    const dueTasks = seasonTasks.filter(task => task.dueOn <= day);
    const dayTasks = day === today ? omitPastSlots(dueTasks) : dueTasks;
    if (dayTasks.length > 0) reminderDays.push({ day, tasks: dayTasks });
    day = addDays(day, 1);
  }
  return reminderDays;
}
