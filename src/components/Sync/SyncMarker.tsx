import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useSyncEngine} from '../../hooks/useAuth';
import {useEntitySyncStatus} from '../../hooks/useSyncStatus';
import {spacing} from '../../theme';
import {AppText, ContextLine, Icon, Touchable} from '../shared';

const PROBLEMS = {
  stalled: {icon: 'alert-circle-outline', color: 'error'},
  rejected: {icon: 'alert-circle-outline', color: 'error'},
  conflict: {icon: 'call-split', color: 'warning'},
} as const;

interface SyncMarkerProps {
  /** The id of a place, list or tag. */
  entityId: string;
  /** Shown instead while the entity is synced. */
  children?: ReactNode;
}

/** The line that marks a row's pending or failed writes. */
export function SyncMarker({entityId, children}: SyncMarkerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const status = useEntitySyncStatus(entityId);

  if (status === 'synced') {
    return children;
  }
  if (status === 'waiting') {
    return <ContextLine icon="cloud-upload-outline" text={t('sync.waiting')} />;
  }

  const {icon, color} = PROBLEMS[status];
  const canRetry = status === 'stalled';
  return (
    <Touchable
      role="link"
      hitSlop={{top: 14, bottom: 14}}
      style={styles.marker}
      onPress={() =>
        canRetry ? engine.retryNow() : navigation.navigate('UnsentChanges')
      }>
      <Icon isInline name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {t(`sync.marker.${status}`)}{' '}
        <AppText variant="captionStrong" color={color} style={styles.action}>
          {canRetry ? t('common.retry') : t('sync.review')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: {flexShrink: 1},
  action: {textDecorationLine: 'underline'},
});
