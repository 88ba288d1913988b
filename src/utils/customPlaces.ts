import type {Place} from '../types/models';

export const CUSTOM_PROVIDER_PREFIX = 'user:';

/** Whether any user added `place`. The server does not say which one. */
export function isCustomPlace(place: Place): boolean {
  return place.provider_id.startsWith(CUSTOM_PROVIDER_PREFIX);
}
