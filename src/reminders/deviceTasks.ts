// Runs the work on notifications and geofences, with or without a mounted app.
import {clearDeviceData} from '../context/deviceData';
import type {AppPlatform} from '../platform';
import {ApiClient} from '../services/apiClient';
import {AuthSession} from '../services/authSession';
import {createQueryClient} from '../services/queryClient';
import type {Account} from '../sync/accountManager';
import {deviceStorage} from '../sync/deviceStorage';
import {eraseStoredAccount, readStoredUser} from '../sync/storedAccount';
import {SyncEngine} from '../sync/syncEngine';
import {createTaskQueue} from '../utils/taskQueue';

const runExclusively = createTaskQueue();
let mountedAccount: Account | null = null;

/** Runs tasks one at a time, so that sign-out's cleanup follows whatever began before it. */
export async function runDeviceTask(
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await runExclusively(task);
  } catch (error) {
    // The next event, change of data or launch repeats the task.
    console.warn('A notification or geofencing task failed.', error);
  }
}

/**
 * Tasks must share a mounted app's session. A second one would rotate the refresh
 * token, and the server ends a sign-in that then uses the previous one.
 */
export function setMountedAccount(account: Account | null): void {
  mountedAccount = account;
}

export function isAppMounted(): boolean {
  return mountedAccount !== null;
}

/** Returns the stored account. Its engine is not started, so it neither sends nor stores. */
async function loadStoredAccount({
  config,
  tokenStorage,
}: AppPlatform): Promise<Account | null> {
  const tokens = await tokenStorage.loadTokens();
  const user = await readStoredUser(deviceStorage);
  if (!tokens || !user) {
    return null;
  }
  const session = new AuthSession({
    tokens,
    tokenStorage,
    publicApi: new ApiClient(config.apiUrl),
    // The tokens stay stored, so that the next launch explains why the sign-in ended.
    onRefused: () => {},
  });
  const api = new ApiClient(config.apiUrl, session);
  const engine = new SyncEngine({
    userId: user.id,
    api,
    queryClient: createQueryClient(),
    storage: deviceStorage,
    getServerTime: Date.now,
  });
  await engine.load();
  return {user, api, engine};
}

export function hasSignInEnded({api}: Pick<Account, 'api'>): boolean {
  return api.session?.isEnded === true;
}

/** Stops pushes, scheduled reminders and geofences. Call it inside a task. */
export async function stopDeviceNotifications({
  geofencing,
  push,
}: AppPlatform): Promise<void> {
  await Promise.all([geofencing.stopMonitoring(), push.unregister()]);
}

/** Runs `task` for the signed-in user. Stops everything if there is none, or the sign-in ends. */
export function runAccountTask(
  platform: AppPlatform,
  task: (account: Account) => Promise<void>,
): Promise<void> {
  return runDeviceTask(async () => {
    const storedAccount = mountedAccount
      ? null
      : await loadStoredAccount(platform);
    const account = storedAccount ?? mountedAccount;
    try {
      if (account) {
        await task(account);
      }
    } finally {
      if (!account || hasSignInEnded(account)) {
        await stopDeviceNotifications(platform);
      }
      if (storedAccount?.api.session?.isAccountDeleted) {
        await eraseStoredAccount(deviceStorage, storedAccount.user.id);
        await clearDeviceData(platform);
      }
    }
  });
}
