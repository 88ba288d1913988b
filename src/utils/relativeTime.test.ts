import {getElapsedTime} from './relativeTime';

const TIMESTAMP = '2026-03-01T12:00:00+02:00';

test.each([
  [-30, 'now', 0],
  [59, 'now', 0],
  [60, 'minutes', 1],
  [3599, 'minutes', 59],
  [3600, 'hours', 1],
  [5400, 'hours', 1],
  [86_399, 'hours', 23],
  [86_400, 'days', 1],
  [400 * 86_400, 'days', 400],
])('%i seconds are %s, %i', (seconds, unit, count) => {
  const nowMs = Date.parse(TIMESTAMP) + seconds * 1000;

  expect(getElapsedTime(TIMESTAMP, nowMs)).toEqual({unit, count});
});
