/** A clock that moves only when a test sets it. */
export function createFakeClock(isoTime = '2027-01-15T10:00:00Z', initialTimeZone = 'UTC') {
  const listeners = new Set<() => void>();
  let now = Date.parse(isoTime);
  let timeZone = initialTimeZone;
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow(time: string | number, nextTimeZone = timeZone) {
      now = new Date(time).getTime();
      timeZone = nextTimeZone;
      listeners.forEach(listener => listener());
    },
  };
}
