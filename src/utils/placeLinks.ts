import type {Position} from '../platform';

export type MapsApp = 'apple' | 'google' | 'waze' | 'citymapper' | 'other';

interface DirectionsLink {
  app: MapsApp;
  url: string;
}

/** Returns a link for each maps app that exists on `os`. The Google link also opens in a browser. */
export function getDirectionsLinks(
  name: string,
  {lat, lng}: Position,
  os: string,
): DirectionsLink[] {
  const target = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // A geo: URI ends its label at ")", which encodeURIComponent leaves unchanged.
  const label = encodeURIComponent(name)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  const commonLinks: DirectionsLink[] = [
    {
      app: 'google',
      url: `https://www.google.com/maps/dir/?api=1&destination=${target}`,
    },
    {app: 'waze', url: `waze://?ll=${target}&navigate=yes`},
    {
      app: 'citymapper',
      url: `citymapper://directions?endcoord=${target}&endname=${label}`,
    },
  ];
  return os === 'ios'
    ? [{app: 'apple', url: `maps://?daddr=${target}`}, ...commonLinks]
    : [
        ...commonLinks,
        {app: 'other', url: `geo:${target}?q=${target}(${label})`},
      ];
}

/** Returns null unless `website` is an http(s) URL: a dataset must not launch other apps. */
export function getWebsiteUrl(website: string | null): string | null {
  return website && /^https?:\/\/[^\s/]\S*$/i.test(website) ? website : null;
}

/** Returns a tel: URL of the first number in `phone`, without extensions or service codes. */
export function getPhoneUrl(phone: string | null): string | null {
  const number = /^\+?[\d\s()./-]+/.exec(phone?.trim() ?? '')?.[0] ?? '';
  // In "+44 (0)20…" the zero is dialed only without the country code.
  const digits = number
    .replace(/^(\+[\d\s]+)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  return /^\+?\d{3,15}$/.test(digits) ? `tel:${digits}` : null;
}
