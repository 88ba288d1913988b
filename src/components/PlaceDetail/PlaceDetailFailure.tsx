import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ApiError} from '../../services/apiError';
import {EmptyState, ErrorState, Screen, StackHeader} from '../shared';

interface PlaceDetailFailureProps {
  error: ApiError;
  onRetry(): void;
}

/** Offers Retry, unless the server refused the request and a retry cannot succeed. */
export function PlaceDetailFailure({error, onRetry}: PlaceDetailFailureProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <StackHeader hasDivider={false} />
      {error.isRefusal ? (
        <EmptyState
          icon="map-marker-question-outline"
          tone="neutral"
          title={t('search.missingPlaceTitle')}
          message={t('search.missingPlaceMessage')}
          action={{
            label: t('search.placeholder'),
            icon: 'magnify',
            onPress: () => navigation.navigate('Search'),
          }}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
