import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {useActiveEntitlement} from '../../hooks/useEntitlements';
import {showToast} from '../shared';
import {getDeviceStore, getStoreName} from './storeName';

interface StoreSubscription {
  /** Says where the subscription is managed. */
  hint: string;
  /** Undefined if the subscription belongs to the other platform's store. */
  openInStore?: () => void;
}

/** Null on the free and lifetime plans. */
export function useStoreSubscription(): StoreSubscription | null {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const entitlement = useActiveEntitlement();

  if (!entitlement?.expires_at) {
    return null;
  }
  const hint = t('pro.active.manageHint', {
    store: getStoreName(entitlement.store),
  });
  if (entitlement.store !== getDeviceStore()) {
    return {hint};
  }
  return {
    hint,
    openInStore: () =>
      links.openStoreSubscriptions().catch(() => showToast({message: hint})),
  };
}
