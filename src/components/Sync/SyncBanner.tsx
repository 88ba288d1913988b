import type {ComponentProps, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperations} from '../../hooks/useSyncStatus';
import {useTextConflicts} from '../../hooks/useTextConflicts';
import {getOperationStatus, isRejected} from '../../sync/operation';
import {createStyles} from '../../theme';
import {Banner} from '../shared';

/** Returns the banner for the most relevant problem, or null if there is none. */
function useBannerProps(
  onReview: () => void,
): ComponentProps<typeof Banner> | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const operations = useOperations();
  const reviewCount =
    operations.filter(isRejected).length + useTextConflicts().length;
  const action = {label: t('sync.review'), onPress: onReview};

  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      message: t('sync.banner.offline'),
      action: operations.length + reviewCount > 0 ? action : undefined,
    };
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

function SyncBanner({onReview}: {onReview: () => void}) {
  const bannerProps = useBannerProps(onReview);
  return (
    bannerProps && (
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Banner {...bannerProps} />
      </SafeAreaView>
    )
  );
}

/** Shows the offline and sync banner above `children`. */
export function SyncBannerLayout({
  onReview,
  children,
}: PropsWithChildren<{onReview: () => void}>) {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      <SyncBanner onReview={onReview} />
      {/* Measures anew, so that a screen below the banner gets no top inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  layout: {flex: 1, backgroundColor: colors.background},
}));
