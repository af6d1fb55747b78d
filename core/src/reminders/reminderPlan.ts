import { type Day, getLocalTimestamp, type TimeOfDay, type Timestamp } from '../calendar';
import { type CareTask, groupBy } from '../care';
import { listReminderDays, type LocalMoment, type ReminderDay } from './reminderDays';

/** The lower of the two platforms' limits: 50 on Android, 64 on iOS. */
export const MAX_PENDING_REMINDERS = 50;

/** Today and the 30 days after it. */
const RESERVED_DAY_COUNT = 31;

export interface PlannedReminder {
  /** Stable across plans, and unique per day, time and subject. */
  id: string;
  /** A `header` is the parent notification of a group and lists all of the group's tasks. */
  kind: 'plant' | 'summary' | 'header';
  day: Day;
  fireAt: Timestamp;
  /** Shared by the reminders of one slot. Null if the slot has a single reminder. */
  groupId: string | null;
  /** True for exactly one reminder of each slot. */
  isAudible: boolean;
  /** Null unless `kind` is `plant`. */
  plantId: string | null;
  tasks: CareTask[];
}

export interface ReminderPlanOptions extends LocalMoment {
  /** The maximum number of reminders to return, headers included. */
  capacity: number;
  /** True if the platform groups notifications only under a header that the app posts. */
  needsGroupHeader: boolean;
}

interface Slot extends ReminderDay {
  timeOfDay: TimeOfDay;
}

type ReminderSubject = Pick<PlannedReminder, 'kind' | 'plantId' | 'tasks'>;

/** Splits a day by time of day. The last of `maxSlotCount` slots also takes all later tasks. */
function splitDay({ day, tasks }: ReminderDay, maxSlotCount: number): Slot[] {
  const times = [...new Set(tasks.map(task => task.timeOfDay))].sort().slice(0, maxSlotCount);
  return times.map((timeOfDay, index) => {
    const isLastSlot = index === times.length - 1;
    const slotTasks = tasks.filter(task =>
      isLastSlot ? task.timeOfDay >= timeOfDay : task.timeOfDay === timeOfDay,
    );
    return { day, timeOfDay, tasks: slotTasks };
  });
}

function createSubject(tasks: CareTask[]): ReminderSubject {
  const plantId = tasks[0]?.plantId ?? null;
  return tasks.every(task => task.plantId === plantId)
    ? { kind: 'plant', plantId, tasks }
    : { kind: 'summary', plantId: null, tasks };
}

/** Splits a slot by plant into at most `maxCount` subjects. The last takes all remaining plants. */
function splitSlot({ tasks }: Slot, maxCount: number, needsHeader: boolean): ReminderSubject[] {
  const maxMemberCount = needsHeader ? maxCount - 1 : maxCount;
  if (maxMemberCount < 2) return [createSubject(tasks)];

  const tasksByPlant = [...groupBy(tasks, task => task.plantId).values()];
  const lastIndex = Math.min(maxMemberCount, tasksByPlant.length) - 1;
  const members = [...tasksByPlant.slice(0, lastIndex), tasksByPlant.slice(lastIndex).flat()].map(
    createSubject,
  );
  return needsHeader && members.length > 1
    ? [{ kind: 'header', plantId: null, tasks }, ...members]
    : members;
}

function planSlot(slot: Slot, maxCount: number, options: ReminderPlanOptions): PlannedReminder[] {
  const slotId = `${slot.day}T${slot.timeOfDay}`;
  const fireAt = getLocalTimestamp(slot.day, slot.timeOfDay, options.timeZone);
  const subjects = splitSlot(slot, maxCount, options.needsGroupHeader);
  return subjects.map((subject, index) => ({
    ...subject,
    id: `${slotId}/${subject.plantId ?? subject.kind}`,
    day: slot.day,
    fireAt,
    groupId: subjects.length > 1 ? slotId : null,
    isAudible: index === 0,
  }));
}

/**
 * Returns the reminders that should be pending, in order of `fireAt`. One is reserved for each day
 * that needs one; the spare capacity splits the earliest days by slot and then by plant.
 */
export function planReminders(
  tasks: readonly CareTask[],
  options: ReminderPlanOptions,
): PlannedReminder[] {
  const days = listReminderDays(tasks, Math.min(RESERVED_DAY_COUNT, options.capacity), options);
  let spareCount = options.capacity - days.length;

  const reminders: PlannedReminder[] = [];
  for (const reminderDay of days) {
    const slots = splitDay(reminderDay, spareCount + 1);
    spareCount -= slots.length - 1;
    for (const slot of slots) {
      const slotReminders = planSlot(slot, spareCount + 1, options);
      spareCount -= slotReminders.length - 1;
      reminders.push(...slotReminders);
    }
  }
  return reminders;
}
