import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiError} from '../../services/apiError';
import {EmptyState, QueryContent, Screen, StackHeader} from '../shared';

interface ListBoundaryProps<Data> {
  query: {data: Data | undefined; error: ApiError | null; refetch(): unknown};
  /** What a 404 means. */
  subject?: 'list' | 'link';
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Renders a list's screen, or the loading, error or unavailable screen in its place. */
export function ListBoundary<Data>({
  query,
  subject = 'list',
  children,
}: ListBoundaryProps<Data>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Checked before the cached data, which the user may no longer see.
  const isUnavailable = query.error?.status === 404;

  if (query.data !== undefined && !isUnavailable) {
    return children(query.data);
  }
  return (
    <Screen>
      <StackHeader />
      {isUnavailable ? (
        <EmptyState
          icon={subject === 'link' ? 'link-variant-off' : 'playlist-remove'}
          tone="neutral"
          title={t(`lists.unavailable.${subject}.title`)}
          message={t(`lists.unavailable.${subject}.message`)}
          action={{
            label: t('lists.detail.goBack'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <QueryContent query={query} skeleton="card">
          {children}
        </QueryContent>
      )}
    </Screen>
  );
}
