// Android's periodic check for new notifications, which replaces remote push there.
import BackgroundFetch from 'react-native-background-fetch';

type FetchHandler = () => Promise<void>;

async function runTask(taskId: string, handler: FetchHandler): Promise<void> {
  try {
    await handler();
  } catch (error) {
    // The next interval is the retry.
    console.warn('The background fetch handler failed.', error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Runs `handler` at each interval while the app's process is alive. */
export async function startBackgroundFetch(
  handler: FetchHandler,
): Promise<void> {
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => runTask(taskId, handler),
    taskId => BackgroundFetch.finish(taskId),
  );
}

/** Runs `handler` at each interval after the app has been closed. */
export function registerHeadlessFetch(handler: FetchHandler): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, handler),
  );
}

export async function stopBackgroundFetch(): Promise<void> {
  await BackgroundFetch.stop();
}
