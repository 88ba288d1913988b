import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A call without a connection fails instead of pausing, so that the
      // screen can show the cause and Retry.
      queries: {networkMode: 'always', retry: false, refetchOnReconnect: true},
      mutations: {networkMode: 'always'},
    },
  });
}
