import {focusManager, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useStore} from 'zustand';

import {fetchCurrentUser} from '../services/users';
import {AccountManager, type Account} from '../sync/accountManager';
import {deviceStorage} from '../sync/deviceStorage';
import {findUnsentDisplayName} from '../sync/social/socialOperations';
import {clearDeviceData} from './deviceData';
import {usePlatform} from './PlatformProvider';

/** Invalidate to refetch the signed-in user. */
export const CURRENT_USER_QUERY_KEY = ['currentUser'];

const AccountManagerContext = createContext<AccountManager | null>(null);

/** Refetches the cached user at start, on foregrounding and on reconnection. */
function CurrentUserRefresher({account}: {account: Account}) {
  const manager = useAccountManager();
  const hasUnsentName = useStore(
    account.engine.outbox.store,
    operations => findUnsentDisplayName(operations) !== undefined,
  );
  useQuery({
    queryKey: [...CURRENT_USER_QUERY_KEY, account.user.id],
    // Applied here, not in an effect: an effect could run after a newer record was stored.
    queryFn: async ({signal}) => {
      const user = await fetchCurrentUser(account.api);
      if (!signal.aborted) {
        manager.updateUser(user);
      }
      return user;
    },
    // The server's record has the old name until the new one is sent.
    enabled: !hasUnsentName,
  });
  return null;
}

export function AuthProvider({children}: PropsWithChildren) {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const [manager] = useState(
    () =>
      new AccountManager({
        apiUrl: platform.config.apiUrl,
        queryClient,
        storage: deviceStorage,
        tokenStorage: platform.tokenStorage,
        clearDeviceData: () => clearDeviceData(platform),
      }),
  );
  const {phase, account} = useStore(manager.store);

  useEffect(() => {
    void manager.restore();
    return () => {
      void manager.stop();
    };
  }, [manager]);

  // The system can start the app in the background, while the keystore is locked.
  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (isFocused && manager.store.getState().phase === 'restoreFailed') {
          void manager.restore();
        }
      }),
    [manager],
  );

  return (
    <AccountManagerContext value={manager}>
      {phase === 'active' && account && (
        <CurrentUserRefresher account={account} />
      )}
      {children}
    </AccountManagerContext>
  );
}

export function useAccountManager(): AccountManager {
  const manager = useContext(AccountManagerContext);
  if (manager === null) {
    throw new Error('useAccountManager must be called inside AuthProvider.');
  }
  return manager;
}
