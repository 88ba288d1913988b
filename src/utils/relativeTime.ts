const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

interface ElapsedTime {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Rounds down to the largest whole unit. A timestamp in the future is `now`. */
export function getElapsedTime(timestamp: string, nowMs: number): ElapsedTime {
  const minuteCount = Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS);
  if (minuteCount < 1) {
    return {unit: 'now', count: 0};
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return {unit: 'minutes', count: minuteCount};
  }
  return minuteCount < MINUTES_PER_DAY
    ? {unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR)}
    : {unit: 'days', count: Math.floor(minuteCount / MINUTES_PER_DAY)};
}
