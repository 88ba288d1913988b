import type {PushService} from '../platform';
import type {Operation} from '../sync/operation';
import {savedPlacesSnapshot} from '../sync/savedPlaces/savedPlacesSnapshot';
import {applyPendingOperations} from '../sync/snapshot';
import type {ReviewReminderResponse} from '../types/api';
import type {SavedPlace} from '../types/models';
import {createReminderBanner, getReminderId} from './banners';

/** iOS's limit. Later reminders are scheduled as earlier ones are delivered. */
const MAX_SCHEDULED_COUNT = 64;
const DAY_MS = 24 * 3_600_000;

type SavedPlacesById = ReadonlyMap<string, SavedPlace>;

interface ReviewState {
  /** With the outbox applied. */
  savedPlaces: SavedPlacesById;
  confirmedSavedPlaces: SavedPlacesById;
  operations: readonly Operation[];
  serverReminders: Iterable<ReviewReminderResponse>;
  delayDays: number;
  /** When Pro is known to end, in milliseconds since the epoch. */
  accessEndTime: number;
}

function isAwaitingRating(
  savedPlace: SavedPlace | undefined,
): savedPlace is SavedPlace {
  return savedPlace?.status === 'visited' && savedPlace.current_rating === null;
}

function isNewlyVisited(
  before: SavedPlace | undefined,
  after: SavedPlace | undefined,
): boolean {
  return (
    isAwaitingRating(after) &&
    (before?.status !== 'visited' || after.visits.length > before.visits.length)
  );
}

/** Returns the due time by place id: the server's, or a prediction for an unsent visit. */
function getDueTimes(state: ReviewState): Map<string, number> {
  const dueTimes = new Map<string, number>();
  for (const {place_id, due_at} of state.serverReminders) {
    dueTimes.set(place_id, Date.parse(due_at));
  }
  const changedIds = new Set(
    state.operations.flatMap(({entityIds}) => entityIds),
  );
  let before: SavedPlacesById = new Map(
    [...state.confirmedSavedPlaces].filter(([id]) => changedIds.has(id)),
  );
  for (const operation of state.operations) {
    const after = applyPendingOperations(savedPlacesSnapshot, before, [
      operation,
    ]);
    for (const id of operation.entityIds) {
      if (isNewlyVisited(before.get(id), after.get(id))) {
        dueTimes.set(
          id,
          Date.parse(operation.updatedAt) + state.delayDays * DAY_MS,
        );
      }
    }
    before = after;
  }
  return dueTimes;
}

const ID_PREFIX = getReminderId('review_reminder', '');

async function listScheduledPlaceIds(push: PushService): Promise<string[]> {
  return (await push.getScheduledNotificationIds())
    .filter(id => id.startsWith(ID_PREFIX))
    .map(id => id.slice(ID_PREFIX.length));
}

function cancelReminder(push: PushService, placeId: string): Promise<void> {
  return push.cancelNotification(getReminderId('review_reminder', placeId));
}

export async function cancelReviewReminders(push: PushService): Promise<void> {
  for (const placeId of await listScheduledPlaceIds(push)) {
    await cancelReminder(push, placeId);
  }
}

/**
 * Makes the scheduled banners match `state`. A time in the past is never scheduled, so a
 * banner shows once. One that the server no longer lists stays, as Android can deliver late.
 */
export async function scheduleReviewReminders(
  push: PushService,
  state: ReviewState,
): Promise<void> {
  const dueTimes = getDueTimes(state);
  const isValid = (placeId: string) =>
    isAwaitingRating(state.savedPlaces.get(placeId)) &&
    (dueTimes.get(placeId) ?? 0) < state.accessEndTime;

  const scheduledIds = new Set<string>();
  for (const placeId of await listScheduledPlaceIds(push)) {
    if (isValid(placeId)) {
      scheduledIds.add(placeId);
    } else {
      await cancelReminder(push, placeId);
    }
  }

  for (const [placeId, dueTime] of [...dueTimes].sort(
    ([, a], [, b]) => a - b,
  )) {
    const savedPlace = state.savedPlaces.get(placeId);
    const hasSlot =
      scheduledIds.has(placeId) || scheduledIds.size < MAX_SCHEDULED_COUNT;
    if (savedPlace && isValid(placeId) && hasSlot && dueTime > Date.now()) {
      scheduledIds.add(placeId);
      await push.scheduleNotification(
        createReminderBanner('review_reminder', savedPlace.place),
        new Date(dueTime),
      );
    }
  }
}
