import {useTranslation} from 'react-i18next';
import type {ApiError} from '../../services/apiError';
import {Button, EmptyState} from '../shared';

interface SearchFailureProps {
  error: ApiError;
  onRetry(): void;
  onAddPlace(): void;
}

/** A failed search. Adding a place needs no connection, so it stays available. */
export function SearchFailure({
  error,
  onRetry,
  onAddPlace,
}: SearchFailureProps) {
  const {t} = useTranslation();
  const isOffline = error.isConnectionError;

  return (
    <EmptyState
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? t('search.offlineTitle') : t('common.errorTitle')}
      message={isOffline ? t('search.offlineMessage') : error.message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => onRetry(),
      }}>
      <Button
        label={t('customPlace.addTitle')}
        variant="text"
        onPress={onAddPlace}
      />
    </EmptyState>
  );
}
