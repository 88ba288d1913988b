import axios from 'axios';

import type {AuthTokens} from '../../src/platform';
import type {SocialNotification} from '../../src/reminders/banners';
import type {SavedPlace} from '../../src/types/models';

interface DemoAccount {
  email: string;
  handle: string;
}

interface SentEmail {
  recipient: string;
  subject: string;
}

interface SignInCode {
  recipient: string;
  code: string;
}

interface TokenResponse {
  access_token: string;
  refresh_token: string;
}

export type SubscriptionChange = 'lapse' | 'renew' | 'renew?store_only=true';

export type DevApi = ReturnType<typeof createDevApi>;

function createAuthorization(accessToken: string) {
  return {headers: {Authorization: `Bearer ${accessToken}`}};
}

/** The panel's calls. Most go to the routes of server/dev/, which are not in the OpenAPI file. */
export function createDevApi(apiUrl: string) {
  const client = axios.create({baseURL: `${apiUrl}/dev`, timeout: 15_000});

  return {
    async listAccounts(): Promise<DemoAccount[]> {
      const {data} = await client.get<{items: DemoAccount[]}>('/accounts');
      return data.items;
    },
    /** Newest first. */
    async listSignInCodes(): Promise<SignInCode[]> {
      const {data} = await client.get<{items: SentEmail[]}>('/emails');
      return data.items.flatMap(({recipient, subject}) => {
        const code = subject.match(/\d{6}/)?.[0];
        return code ? [{recipient, code}] : [];
      });
    },
    async signIn(email: string, handle?: string): Promise<AuthTokens> {
      const {data} = await client.post<TokenResponse>('/sign-in', {
        email,
        handle,
      });
      return {accessToken: data.access_token, refreshToken: data.refresh_token};
    },
    async changeSubscription(
      accessToken: string,
      change: SubscriptionChange,
    ): Promise<void> {
      await client.post(
        `/subscription/${change}`,
        undefined,
        createAuthorization(accessToken),
      );
    },
    async setTier(accessToken: string, tier: 'free' | 'pro'): Promise<void> {
      await client.put('/tier', {tier}, createAuthorization(accessToken));
    },
    async deliverReviewReminders(accessToken: string): Promise<void> {
      await client.post(
        '/review-reminders/deliver',
        undefined,
        createAuthorization(accessToken),
      );
    },
    async listSavedPlaces(accessToken: string): Promise<SavedPlace[]> {
      const {data} = await client.get<{items: SavedPlace[]}>(
        `${apiUrl}/saved-places`,
        createAuthorization(accessToken),
      );
      return data.items;
    },
    /** Has a new user send the signed-in one a friend request, and returns its notification. */
    async receiveFriendRequest(
      accessToken: string,
    ): Promise<SocialNotification> {
      const authorization = createAuthorization(accessToken);
      const {data: user} = await client.get<{handle: string}>(
        `${apiUrl}/me`,
        authorization,
      );
      const handle = `guest_${Date.now().toString(36)}`;
      const sender = await this.signIn(`${handle}@example.com`, handle);
      await client.post(
        `${apiUrl}/friends/requests`,
        {handle: user.handle},
        createAuthorization(sender.accessToken),
      );
      const {data} = await client.get<{items: [SocialNotification]}>(
        `${apiUrl}/notifications`,
        authorization,
      );
      return data.items[0];
    },
  };
}
