import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePlatform} from '../../context/PlatformProvider';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RequiredUpdateState} from '../../hooks/useRequiredUpdate';
import {spacing} from '../../theme';
import {ALL_EDGES, Button, ContextLine, EmptyState, Screen} from '../shared';

export function UpdateRequiredScreen({
  error,
  isChecking,
  checkAgain,
}: Omit<RequiredUpdateState, 'isUpdateRequired'>) {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const isOffline = !useIsOnline() || error?.isConnectionError;
  const [hasStoreFailed, setHasStoreFailed] = useState(false);
  const checkFailure = isOffline ? t('sync.update.offline') : error?.message;

  function openStore(): void {
    setHasStoreFailed(false);
    links.openStorePage().catch(() => setHasStoreFailed(true));
  }

  return (
    <Screen edges={ALL_EDGES}>
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('sync.update.title')}
        message={t('sync.update.message')}>
        <View style={styles.actions}>
          <Button label={t('sync.update.action')} onPress={openStore} />
          {!!checkFailure && (
            <Button
              label={t('common.retry')}
              icon="refresh"
              variant="secondary"
              isLoading={isChecking}
              onPress={checkAgain}
            />
          )}
        </View>
        {!!checkFailure && (
          <ContextLine
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            text={checkFailure}
            numberOfLines={0}
          />
        )}
        {hasStoreFailed && (
          <ContextLine
            icon="alert-circle-outline"
            tone="error"
            text={t('sync.update.storeFailed')}
            numberOfLines={0}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {width: '100%', maxWidth: 320, gap: spacing.sm},
});
