import {useTranslation} from 'react-i18next';
import {useAuth} from '../../hooks/useAuth';
import {ALL_EDGES, Button, EmptyState, Screen} from '../shared';

/** Shown at launch if the stored sign-in cannot be read, which may be temporary. */
export function RestoreFailedScreen() {
  const {t} = useTranslation();
  const {retryRestore, skipRestore} = useAuth();

  return (
    <Screen edges={ALL_EDGES}>
      <EmptyState
        icon="lock-alert-outline"
        tone="warning"
        title={t('signIn.restoreFailed.title')}
        message={t('signIn.restoreFailed.message')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: retryRestore,
        }}>
        <Button
          label={t('signIn.restoreFailed.signIn')}
          variant="text"
          onPress={skipRestore}
        />
      </EmptyState>
    </Screen>
  );
}
