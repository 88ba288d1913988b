import type {
  ActivityResponse,
  CurrentUserPatch,
  FriendRequestCreate,
  NotificationResponse,
  Relationship,
  UserProfile,
} from '../../src/types/api';
import {getTimeAgo} from '../socialFactories';
import {createErrorResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

const PAGE_SIZE = 20;

export interface SocialData {
  /** Every other user that the signed-in user can see. */
  profiles: UserProfile[];
  blockedUsers: UserProfile[];
  activity: ActivityResponse[];
  notifications: NotificationResponse[];
}

function createPage<Item>(items: Item[], cursor: string | null) {
  const end = Number(cursor ?? 0) + PAGE_SIZE;
  return {
    items: items.slice(end - PAGE_SIZE, end),
    next_cursor: end < items.length ? String(end) : null,
  };
}

function registerFriendRoutes(server: InMemoryServer, data: SocialData): void {
  function getProfile(idOrHandle: string): UserProfile {
    const profile = data.profiles.find(({id, handle}) =>
      [id, handle].includes(idOrHandle),
    );
    if (!profile) {
      throw createErrorResponse(404, 'user_not_found', 'No such person.');
    }
    return profile;
  }

  const relationshipsAfter: Record<string, Relationship> = {
    'POST /friends/requests/{user_id}/accept': 'friend',
    'POST /friends/requests/{user_id}/decline': 'none',
    'DELETE /friends/requests/{user_id}': 'none',
    'DELETE /friends/{user_id}': 'none',
  };
  for (const [route, relationship] of Object.entries(relationshipsAfter)) {
    server.on(route, ({params}) => {
      getProfile(params.user_id).relationship = relationship;
    });
  }
  server.on<FriendRequestCreate>('POST /friends/requests', ({body}) =>
    Object.assign(getProfile(body.handle), {relationship: 'request_sent'}),
  );
  server.on('GET /users/{user_id}', ({params}) => getProfile(params.user_id));
  server.on('GET /users/search', ({params}) => ({
    items: data.profiles.filter(({handle}) => handle.startsWith(params.q)),
  }));
  server.on('GET /friends', () => ({
    items: data.profiles.filter(({relationship}) => relationship === 'friend'),
  }));
  server.on('GET /friends/requests', () => ({
    items: data.profiles
      .filter(({relationship}) => relationship.startsWith('request'))
      .map(user => ({user, created_at: getTimeAgo(5)})),
  }));
  server.on('GET /blocks', () => ({items: data.blockedUsers}));
  server.on('PUT /blocks/{user_id}', ({params}) => {
    data.blockedUsers.push(getProfile(params.user_id));
    data.profiles = data.profiles.filter(({id}) => id !== params.user_id);
  });
  server.on('DELETE /blocks/{user_id}', ({params}) => {
    data.blockedUsers = data.blockedUsers.filter(
      ({id}) => id !== params.user_id,
    );
  });
}

function registerNotificationRoutes(
  server: InMemoryServer,
  data: SocialData,
): void {
  const listUnreadNotifications = () =>
    data.notifications.filter(({read_at}) => !read_at);
  const markRead = (notification: NotificationResponse) => {
    notification.read_at = getTimeAgo(0);
  };

  server.on('GET /notifications', ({params}) =>
    createPage(data.notifications, params.cursor),
  );
  server.on('GET /notifications/unread-count', () => ({
    unread_count: listUnreadNotifications().length,
  }));
  server.on('POST /notifications/read', () =>
    listUnreadNotifications().forEach(markRead),
  );
  server.on('POST /notifications/{notification_id}/read', ({params}) =>
    listUnreadNotifications()
      .filter(({id}) => id === params.notification_id)
      .forEach(markRead),
  );
}

/** Serves `initialData`, and returns the rows for the test to change. */
export function registerSocialRoutes(
  server: InMemoryServer,
  initialData: Partial<SocialData> = {},
): SocialData {
  const data = {
    profiles: [],
    blockedUsers: [],
    activity: [],
    notifications: [],
    ...initialData,
  };
  registerFriendRoutes(server, data);
  registerNotificationRoutes(server, data);
  server.on('GET /activity', ({params}) =>
    createPage(data.activity, params.cursor),
  );
  server.on('GET /friends/(ratings|context|places)', () => ({items: []}));
  server.on('GET /friends/{user_id}/saved-places', () => ({items: []}));
  server.on('POST /reports', () => undefined);
  server.on<CurrentUserPatch>('PATCH /me', ({body}) =>
    Object.assign(server.user, body),
  );
  return data;
}
