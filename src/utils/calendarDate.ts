import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string with no time zone. Never display it
// through `new Date(string)`, which reads it as midnight UTC.

export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns the start of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function isFutureDate(calendarDate: string): boolean {
  return calendarDate > getToday();
}

/** `locale` defaults to the device's. */
export function formatCalendarDate(
  calendarDate: string,
  locale?: string,
): string {
  return parseCalendarDate(calendarDate).toLocaleDateString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
