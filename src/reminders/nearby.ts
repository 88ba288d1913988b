import {z} from 'zod';

import type {
  AppPlatform,
  Geofence,
  GeofencingEvent,
  Position,
} from '../platform';
import {toApiError, type ApiError} from '../services/apiError';
import {reportNearbyReminder} from '../services/reminders';
import type {Account} from '../sync/accountManager';
import {
  notificationSettingsSnapshot,
  SETTINGS_KEY,
} from '../sync/reminders/reminders';
import {savedPlacesSnapshot} from '../sync/savedPlaces/savedPlacesSnapshot';
import type {SavedPlace} from '../types/models';
import {getDistanceMeters} from '../utils/distance';
import {createReminderBanner} from './banners';
import {hasSignInEnded} from './deviceTasks';
import {createUserRecord} from './userRecord';

const MAX_GEOFENCE_COUNT = 20;
const REPEAT_INTERVAL_MS = 7 * 24 * 3_600_000;

const zArrival = z.object({
  placeId: z.string(),
  time: z.number(),
  /** False while the server lacks the history row. */
  isReported: z.boolean(),
});
type Arrival = z.infer<typeof zArrival>;

const arrivalRecord = createUserRecord('nearbyArrivals', z.array(zArrival));

/** Returns the closest wishlist places that have a position, ordered by id. */
export function selectGeofences(
  savedPlaces: Iterable<SavedPlace>,
  position: Position,
  radiusMeters: number,
): Geofence[] {
  return [...savedPlaces]
    .flatMap(({status, place: {id, lat, lng}}) =>
      status === 'wishlist' && lat !== null && lng !== null
        ? {
            geofence: {id, lat, lng, radiusMeters},
            distance: getDistanceMeters(position, {lat, lng}),
          }
        : [],
    )
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_GEOFENCE_COUNT)
    .map(({geofence}) => geofence)
    .sort((a, b) => a.id.localeCompare(b.id));
}

export function monitorGeofences(
  {geofencing}: AppPlatform,
  geofences: Geofence[],
  position: Position,
): Promise<void> {
  return geofences.length > 0
    ? geofencing.startMonitoring(geofences, position)
    : geofencing.stopMonitoring();
}

export async function handleGeofencingEvent(
  platform: AppPlatform,
  account: Account,
  event: GeofencingEvent,
): Promise<void> {
  const {derived} = account.engine;
  const settings = derived
    .getItems(notificationSettingsSnapshot)
    .get(SETTINGS_KEY);
  if (account.user.tier !== 'pro' || !settings?.nearby_enabled) {
    return platform.geofencing.stopMonitoring();
  }
  const savedPlaces = derived.getItems(savedPlacesSnapshot);
  if (event.type === 'move') {
    const geofences = selectGeofences(
      savedPlaces.values(),
      event.position,
      settings.nearby_radius_m,
    );
    return monitorGeofences(platform, geofences, event.position);
  }
  const savedPlace = savedPlaces.get(event.geofenceId);
  if (savedPlace?.status === 'wishlist') {
    await remindOfArrival(platform, account, savedPlace);
  }
}

/** Whether to raise the banner although the server did not record the arrival. */
function canRemindAfter(
  error: ApiError,
  account: Account,
  placeId: string,
): boolean {
  if (error.isRefusal) {
    // The server has not seen a change to the place or the settings that is still in the outbox.
    return account.engine.outbox.operations.some(
      ({entityIds}) =>
        entityIds.includes(placeId) || entityIds.includes(SETTINGS_KEY),
    );
  }
  const expiry = account.user.pro_expires_at;
  const hasPro = expiry === null || Date.parse(expiry) > Date.now();
  return hasPro && !hasSignInEnded(account);
}

/** Asks the server first, which knows of a lapse and of other devices. Offline, the device decides. */
async function remindOfArrival(
  {geofencing, push}: AppPlatform,
  account: Account,
  {place}: SavedPlace,
): Promise<void> {
  const time = Date.now();
  const isRecent = (arrival: Arrival) =>
    time - arrival.time < REPEAT_INTERVAL_MS;
  const arrivals = (await arrivalRecord.readValue(account)) ?? [];
  if (
    arrivals.some(arrival => arrival.placeId === place.id && isRecent(arrival))
  ) {
    return;
  }

  const error = await reportNearbyReminder(account.api, place.id, time).then(
    () => null,
    toApiError,
  );
  if (error?.code === 'pro_required') {
    return geofencing.stopMonitoring();
  }
  if (error && !canRemindAfter(error, account, place.id)) {
    return;
  }
  await arrivalRecord.writeValue(account, [
    ...arrivals.filter(arrival => isRecent(arrival) || !arrival.isReported),
    {placeId: place.id, time, isReported: error === null},
  ]);
  await push.showNotification(createReminderBanner('nearby', place));
}

/** Sends the history rows of the reminders that were raised without a connection. */
export async function reportPendingArrivals(account: Account): Promise<void> {
  const arrivals = (await arrivalRecord.readValue(account)) ?? [];
  for (const arrival of arrivals.filter(({isReported}) => !isReported)) {
    arrival.isReported = await reportNearbyReminder(
      account.api,
      arrival.placeId,
      arrival.time,
    ).then(
      () => true,
      error => toApiError(error).isRefusal,
    );
    await arrivalRecord.writeValue(account, arrivals);
  }
}
