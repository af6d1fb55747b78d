import { addDays, getLocalDay, getLocalTimeOfDay } from '@sunsill/core';
import { useSyncExternalStore } from 'react';

import { fakeClock } from '../fakes/fakeClock';

const DAY_STEPS = [1, 7, 30];

function getLocalDateTime(): string {
  const [now, timeZone] = [fakeClock.getNow(), fakeClock.getTimeZone()];
  return `${getLocalDay(now, timeZone)}T${getLocalTimeOfDay(now, timeZone)}`;
}

function setLocalDateTime(localDateTime: string) {
  const timestamp = new Date(localDateTime).getTime();
  if (timestamp > 0) fakeClock.setNow(timestamp);
}

export function ClockControl() {
  const localDateTime = useSyncExternalStore(fakeClock.subscribe, getLocalDateTime);

  function advanceDays(dayCount: number) {
    setLocalDateTime(addDays(localDateTime.slice(0, 10), dayCount) + localDateTime.slice(10));
  }

  return (
    <section aria-label="Clock">
      <h2>Clock</h2>
      <input
        type="datetime-local"
        aria-label="Date and time on the phone"
        value={localDateTime}
        onChange={event => setLocalDateTime(event.target.value)}
      />
      <div className="row">
        {DAY_STEPS.map(dayCount => (
          <button key={dayCount} onClick={() => advanceDays(dayCount)}>
            +{dayCount} {dayCount === 1 ? 'day' : 'days'}
          </button>
        ))}
        <button onClick={() => fakeClock.setNow(Date.now())}>Now</button>
      </div>
    </section>
  );
}
