import { AppState } from 'react-native';

import { systemClock } from '../systemClock';

let tickTimes: string[];
let unsubscribe: () => void;

function emitAppState(appState) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(appState);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-15T23:58:40Z') });
  tickTimes = [];
  unsubscribe = systemClock.subscribe(() => tickTimes.push(new Date().toISOString().slice(11, 19)));
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('ticks at the start of each minute, including midnight', () => {
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['23:59:00', '00:00:00']);
});

test('ticks on return to the foreground without adding a second timer', () => {
  emitAppState('background');
  emitAppState('active');
  jest.advanceTimersByTime(30_000);

  expect(tickTimes).toEqual(['23:58:40', '23:59:00']);
});

test('stops ticking after unsubscribing', () => {
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual([]);
});
