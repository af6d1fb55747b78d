import type { Day, TimeOfDay, Timestamp } from './calendar.schema';
import { addDays, formatUtcDay, MILLISECONDS_PER_DAY } from './days';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Constructing a formatter costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time in `timeZone`, truncated to the minute and encoded as UTC. */
function getWallTime(timestamp: Timestamp, timeZone: string): number {
  // Hermes on iOS can mislabel the output of `formatToParts`, so this parses `format` instead.
  const fields = getFormatter(timeZone).format(timestamp).split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // With `hour12: false`, some engines format the hour after midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function getUtcOffset(timestamp: Timestamp, timeZone: string): number {
  return getWallTime(timestamp, timeZone) - (timestamp - (timestamp % MILLISECONDS_PER_MINUTE));
}

/** `timeZone` is an IANA name. Calls Intl, which is slow on Hermes: keep it out of loops. */
export function getLocalDay(timestamp: Timestamp, timeZone: string): Day {
  return formatUtcDay(getWallTime(timestamp, timeZone));
}

export function getLocalTimeOfDay(timestamp: Timestamp, timeZone: string): TimeOfDay {
  return new Date(getWallTime(timestamp, timeZone)).toISOString().slice(11, 16);
}

/**
 * Returns the instant of a wall-clock time. A time that occurs twice at a clock change resolves to
 * the first instant; a time that is skipped moves forward by the length of the gap.
 */
export function getLocalTimestamp(day: Day, timeOfDay: TimeOfDay, timeZone: string): Timestamp {
  const wallTime = Date.parse(`${day}T${timeOfDay}:00Z`);
  const atEarlierOffset = wallTime - getUtcOffset(wallTime - MILLISECONDS_PER_DAY, timeZone);
  if (getWallTime(atEarlierOffset, timeZone) === wallTime) return atEarlierOffset;

  const atLaterOffset = wallTime - getUtcOffset(wallTime + MILLISECONDS_PER_DAY, timeZone);
  return getWallTime(atLaterOffset, timeZone) === wallTime ? atLaterOffset : atEarlierOffset;
}

/** Returns the first instant of the local day after that of `timestamp`. */
export function getNextMidnight(timestamp: Timestamp, timeZone: string): Timestamp {
  return getLocalTimestamp(addDays(getLocalDay(timestamp, timeZone), 1), '00:00', timeZone);
}
