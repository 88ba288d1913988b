import type {
  ActivityResponse,
  FriendSavedPlace,
  UserSummary,
} from '../types/api';
import {getTenPointRating} from './ratings';
import {foldText} from './textFilter';

export function getFirstName({display_name}: UserSummary): string {
  return display_name.split(' ')[0];
}

/** Returns typed `text` in the form of a handle: trimmed, lower case and without "@". */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function filterUsers(users: UserSummary[], text: string): UserSummary[] {
  const foldedText = foldText(text.trim());
  return users.filter(({display_name, handle}) =>
    foldText(`${display_name} @${handle}`).includes(foldedText),
  );
}

/** Drops a save that sits below the same friend's rating of that place. */
export function collapseActivity(
  entries: ActivityResponse[],
): ActivityResponse[] {
  const ratedKeys = new Set<string>();
  return entries.filter(({type, actor, place}) => {
    const key = `${actor.id}/${place?.id}`;
    if (type === 'rated') {
      ratedKeys.add(key);
    }
    return !(type === 'saved' && ratedKeys.has(key));
  });
}

/** Most recent first. Places without a visit date come last. */
export function sortByLastVisit(saves: FriendSavedPlace[]): FriendSavedPlace[] {
  const getVisitTime = ({last_visited_on}: FriendSavedPlace) =>
    last_visited_on ? Date.parse(last_visited_on) : Number.MIN_SAFE_INTEGER;
  return [...saves].sort((a, b) => getVisitTime(b) - getVisitTime(a));
}

/** Best first, with ties broken by the most recent visit and unrated places last. */
export function sortByFriendRating(
  saves: FriendSavedPlace[],
): FriendSavedPlace[] {
  return sortByLastVisit(saves).sort(
    (a, b) => (getTenPointRating(b) ?? 0) - (getTenPointRating(a) ?? 0),
  );
}
