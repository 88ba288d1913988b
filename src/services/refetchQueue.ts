import {hashKey, type QueryClient, type QueryKey} from '@tanstack/react-query';

/**
 * Returns a function that refetches the queries under a key. Calls that arrive during
 * a refetch merge into one more, so a burst of events costs at most two requests.
 */
export function createRefetchQueue(
  queryClient: QueryClient,
): (queryKey: QueryKey) => Promise<void> {
  const runningKeys = new Set<string>();
  const requestedKeys = new Set<string>();

  return async queryKey => {
    const keyHash = hashKey(queryKey);
    requestedKeys.add(keyHash);
    if (runningKeys.has(keyHash)) {
      return;
    }
    runningKeys.add(keyHash);
    while (requestedKeys.has(keyHash)) {
      // A request that is already under way may predate the change: let it finish first.
      await queryClient.refetchQueries(
        {queryKey, fetchStatus: 'fetching'},
        {cancelRefetch: false},
      );
      requestedKeys.delete(keyHash);
      await queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
    }
    runningKeys.delete(keyHash);
  };
}
