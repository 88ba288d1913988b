// What release 1.0.0 keeps on a device. After that release, never edit these values:
// add a migration in src/sync/migrations.ts until today's code reads them again.

const TIME = '2026-06-15T12:00:00Z';
const times = {created_at: TIME, updated_at: TIME};
const formatId = number => `00000000-0000-4000-8000-${number}00000000000`;

const owner = {
  id: formatId(1),
  handle: 'ann',
  display_name: 'Ann',
  avatar_url: null,
};
const friend = {...owner, id: formatId(2), handle: 'bob', display_name: 'Bob'};
const place = {
  id: formatId(3),
  provider_id: 'custom:1',
  name: 'Blue Door',
  lat: 60.17,
  lng: 24.94,
  address: 'Kluuvikatu 3',
  city: 'Helsinki',
  country_code: 'FI',
  category: 'cafe',
  website: null,
  phone: null,
};
const visit = {
  id: formatId(4),
  visited_on: '2026-06-15',
  rating: 4,
  rating_scale: 'five',
  note: 'Soup',
};
const texts = {note: 'Terrace', source_note: 'Priya'};
const list = {id: formatId(5), name: 'Date night'};
const listFields = {
  name: list.name,
  description: 'Quiet',
  visibility: 'private',
};
const tag = {id: formatId(9), name: 'Walk-in', color: 'teal', ...times};
const replacedTextId = formatId(6);

const user = {
  ...owner,
  email: 'ann@example.com',
  tier: 'free',
  pro_source: 'none',
  pro_expires_at: null,
  saved_place_limit: 50,
  created_at: TIME,
};

/** One item of each snapshot, by snapshot name. */
const items = {
  savedPlaces: {
    id: formatId(7),
    place,
    status: 'visited',
    ...texts,
    current_rating: 4,
    rating_scale: 'five',
    visits: [{...visit, ...times}],
    tag_ids: [],
    ...times,
  },
  lists: {
    id: list.id,
    ...listFields,
    share_url: null,
    is_smart: false,
    smart_rules: null,
    role: 'owner',
    owner,
    members: [{user: friend, status: 'active'}],
    items: [{place, added_by: owner.id}],
    revision: 1,
    ...times,
  },
  replacedTexts: {
    id: replacedTextId,
    place_id: place.id,
    visit_id: null,
    field: 'note',
    text: 'Veranda',
  },
  customPlaces: place,
  tags: tag,
  friends: friend,
  notificationSettings: {
    friend_requests_enabled: true,
    list_invitations_enabled: true,
    nearby_enabled: false,
    nearby_radius_m: 300,
    review_enabled: false,
    review_delay_days: 1,
  },
  reviewReminders: {place_id: place.id, due_at: TIME},
};

/** One payload of each operation, by type. */
const payloads = {
  'customPlace.create': {place: {...place, id: formatId(8)}},
  'customPlace.edit': {place, changes: {name: 'Red Door'}},
  'savedPlace.save': {
    place: {...place, id: formatId(8)},
    fields: {status: 'wishlist', ...texts},
  },
  'savedPlace.edit': {place, changes: {note: 'Upstairs'}, baseTexts: texts},
  'savedPlace.remove': {place},
  'visit.log': {place, visit: {...visit, id: formatId(8)}},
  'visit.edit': {place, visit, changes: {note: 'Duck'}},
  'visit.delete': {place, visit},
  'replacedText.dismiss': {place, replacedTextId},
  'list.create': {id: formatId(8), fields: listFields, owner},
  'list.edit': {list, changes: {name: 'Brunch'}},
  'list.delete': {list},
  'list.addItem': {list, place: {...place, id: formatId(8)}, userId: owner.id},
  'list.removeItem': {list, place},
  'list.moveItem': {list, place, predecessorIds: []},
  'list.invite': {list, users: [{...friend, id: formatId(8)}]},
  'list.removeMember': {list, user: friend},
  'list.leave': {list, userId: owner.id},
  'list.answerInvitation': {list, answer: 'accept'},
  'tag.create': {id: formatId(8), fields: {name: 'Patio', color: 'red'}},
  'tag.edit': {tag, changes: {name: 'Patio'}},
  'tag.delete': {tag},
  'tag.assign': {place, tagIds: [tag.id]},
  'notification.markRead': {notificationId: formatId(8)},
  'notification.markAllRead': {until: TIME},
  'user.setDisplayName': {displayName: 'Ann Lee'},
  'notificationSettings.update': {review_delay_days: 2},
};

const draft = {note: 'Half a sentence'};

const createFirstPage = item => ({
  pages: [{items: [item], next_cursor: null}],
  pageParams: [null],
});
const entry = {id: formatId(8), created_at: TIME, actor: friend, list: null};

/** The value of each stored social query, by name. */
const socialQueries = {
  feed: createFirstPage({
    ...entry,
    type: 'saved',
    place,
    status: 'wishlist',
    rating: null,
    rating_scale: null,
  }),
  notificationHistory: createFirstPage({
    ...entry,
    type: 'friend_accepted',
    ref_id: friend.id,
    place: null,
    resolution: null,
    read_at: null,
  }),
  unreadCount: 1,
  friendRequests: [
    {
      user: {...friend, id: formatId(8), relationship: 'request_received'},
      created_at: TIME,
    },
  ],
};

/** Returns the storage's values by key, with one queued operation of each of `operationTypes`. */
function createValues(operationTypes: string[]) {
  const prefix = `users/${user.id}`;
  const values = {currentUser: user, [`${prefix}/drafts/example`]: draft};
  for (const [name, item] of Object.entries(items)) {
    values[`${prefix}/snapshots/${name}/key/0`] = item;
    values[`${prefix}/snapshots/${name}/manifest`] = {
      formatVersion: 1,
      etag: 'W/"1"',
      isComplete: true,
      itemCount: 1,
    };
  }
  for (const [name, value] of Object.entries(socialQueries)) {
    values[`${prefix}/social/${name}`] = value;
  }
  operationTypes.forEach((type, sequence) => {
    values[`${prefix}/outbox/${type}`] = {
      formatVersion: 1,
      id: type,
      sequence,
      type,
      payload: payloads[type],
      entityIds: [],
      updatedAt: TIME,
      attempts: 1,
      lastError: {code: 'offline', message: 'Offline', isRefusal: false},
    };
  });
  return values;
}

export const release1 = {
  version: '1.0.0',
  items,
  payloads,
  draft,
  socialQueries,
  createValues,
};
