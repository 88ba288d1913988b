import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAuth, useSyncEngine} from '../../hooks/useAuth';
import {askConfirmation, showSaveFailure} from '../shared';

interface SignOutState {
  /** Tries to send the unsent changes, and asks before discarding any that remain. */
  requestSignOut(): Promise<void>;
  /** True while the unsent changes are being sent. */
  isSending: boolean;
}

export function useSignOut(): SignOutState {
  const {t} = useTranslation();
  const {signOut} = useAuth();
  const engine = useSyncEngine();
  const [isSending, setIsSending] = useState(false);

  async function requestSignOut(): Promise<void> {
    setIsSending(true);
    const unsentCount = await engine.flush();
    setIsSending(false);
    const isConfirmed =
      unsentCount === 0 ||
      (await askConfirmation({
        title: t('sync.signOut.title', {count: unsentCount}),
        message: t('sync.signOut.message', {count: unsentCount}),
        confirmLabel: t('sync.signOut.confirm'),
        cancelLabel: t('sync.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut().catch(showSaveFailure);
    }
  }

  return {requestSignOut, isSending};
}
