import {QueryClient, QueryObserver} from '@tanstack/react-query';

import {createRefetchQueue} from './refetchQueue';

const queryKey = ['count'];

/** Starts the first fetch of a query whose result is the number of fetches so far. */
function observeFetchCount() {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  let fetchCount = 0;
  new QueryObserver(queryClient, {
    queryKey,
    queryFn: async () => ++fetchCount,
  }).subscribe(() => {});
  return queryClient;
}

test('an event during the first fetch causes a second one', async () => {
  const queryClient = observeFetchCount();

  await createRefetchQueue(queryClient)(queryKey);

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});

test('a burst of events causes one refetch', async () => {
  const queryClient = observeFetchCount();
  const refetchQueries = createRefetchQueue(queryClient);

  await Promise.all(Array.from({length: 50}, () => refetchQueries(queryKey)));

  expect(queryClient.getQueryData(queryKey)).toBe(2);
});
