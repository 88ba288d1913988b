import type {Position} from '../platform';
import type {Place} from '../types/models';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const IMPERIAL_LOCALE = /-(US|GB|LR|MM)\b/;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(a: Position, b: Position): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns meters, or null if either position is unknown. */
export function getPlaceDistance(
  {lat, lng}: Pick<Place, 'lat' | 'lng'>,
  position: Position | null,
): number | null {
  return position === null || lat === null || lng === null
    ? null
    : getDistanceMeters(position, {lat, lng});
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

function getDeviceLocale(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}

export function isImperialLocale(locale = getDeviceLocale()): boolean {
  return IMPERIAL_LOCALE.test(locale);
}

/** `distance` is in miles or kilometers, whichever the device's locale uses. */
export function convertToMeters(distance: number): number {
  return Math.round(distance * (isImperialLocale() ? METERS_PER_MILE : 1000));
}

/** Formats in the units of `locale`, which defaults to the device's. */
export function formatDistance(
  meters: number,
  locale: string = getDeviceLocale(),
): string {
  const formatValue = (value: number, unit: string): string => {
    const maximumFractionDigits = value < 10 ? 1 : 0;
    return `${value.toLocaleString(locale, {maximumFractionDigits})} ${unit}`;
  };
  if (isImperialLocale(locale)) {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1
      ? formatValue(roundToTens(meters / METERS_PER_FOOT), 'ft')
      : formatValue(miles, 'mi');
  }
  return roundToTens(meters) < 1000
    ? formatValue(roundToTens(meters), 'm')
    : formatValue(meters / 1000, 'km');
}
