import axios from 'axios';

import type {AuthTokens} from '../../src/platform';

export interface DemoAccount {
  email: string;
  handle: string;
}

interface SentEmail {
  recipient: string;
  subject: string;
}

export interface SignInCode {
  recipient: string;
  code: string;
}

interface TokenResponse {
  access_token: string;
  refresh_token: string;
}

export type SubscriptionChange = 'lapse' | 'renew' | 'renew?store_only=true';

export type DevApi = ReturnType<typeof createDevApi>;

/** The routes of server/dev/, which are not in the OpenAPI file. */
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
      await client.post(`/subscription/${change}`, undefined, {
        headers: {Authorization: `Bearer ${accessToken}`},
      });
    },
    async setTier(accessToken: string, tier: 'free' | 'pro'): Promise<void> {
      await client.put(
        '/tier',
        {tier},
        {headers: {Authorization: `Bearer ${accessToken}`}},
      );
    },
  };
}
