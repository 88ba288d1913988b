import {
  useSyncExternalStore,
  type ComponentProps,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperations} from '../../hooks/useSyncStatus';
import {useTextConflicts} from '../../hooks/useTextConflicts';
import {navigationRef} from '../../navigation/navigationRef';
import {getOperationStatus, isRejected} from '../../sync/operation';
import {createStyles} from '../../theme';
import {Banner} from '../shared';
import {useRefusedToastDismissal} from './useRefusedToastDismissal';

// These screens show their own notice, which the banner would duplicate.
const ROUTES_WITH_OFFLINE_NOTICE = [
  'AddListPlaces',
  'DeleteAccount',
  'ListMap',
  'Map',
  'Search',
];

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getRouteName(): string {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : null;
  return route?.name ?? '';
}

/** Returns the banner for the most relevant problem, or null if there is none. */
function useBannerProps(): ComponentProps<typeof Banner> | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const operations = useOperations();
  const reviewCount =
    operations.filter(isRejected).length + useTextConflicts().length;
  const routeName = useSyncExternalStore(subscribeToNavigation, getRouteName);
  const isReviewing = routeName === 'UnsentChanges';
  const action = {
    label: t('sync.review'),
    onPress: () => navigationRef.navigate('UnsentChanges'),
  };

  if (!isOnline && ROUTES_WITH_OFFLINE_NOTICE.includes(routeName)) {
    return null;
  }
  if (!isOnline) {
    const icon = 'cloud-off-outline';
    const count = operations.length;
    return count === 0 || isReviewing
      ? {icon, message: t('sync.banner.offline')}
      : {icon, message: t('sync.banner.offlineWaiting', {count}), action};
  }
  if (isReviewing) {
    return null;
  }
  if (reviewCount > 0) {
    return {message: t('sync.banner.review', {count: reviewCount}), action};
  }
  if (operations.map(getOperationStatus).includes('stalled')) {
    return {
      icon: 'cloud-alert-outline',
      message: t('sync.banner.stalled', {count: operations.length}),
      action,
    };
  }
  return null;
}

function SyncBanner() {
  const bannerProps = useBannerProps();
  useRefusedToastDismissal();
  return (
    bannerProps && (
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Banner {...bannerProps} />
      </SafeAreaView>
    )
  );
}

/** Shows the offline and sync banner above `children`. */
export function SyncBannerLayout({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      <SyncBanner />
      {/* Measures the insets again, so that a screen below the banner gets no top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  layout: {flex: 1, backgroundColor: colors.background},
}));
