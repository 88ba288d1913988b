import {useTranslation} from 'react-i18next';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {PushPermissionBanner} from '../Settings/PushPermissionBanner';
import {
  Button,
  EmptyState,
  ItemList,
  Screen,
  showToast,
  StackHeader,
} from '../shared';
import {
  getPagingProps,
  QueryContent,
  refreshQueries,
} from '../Social/QueryContent';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const query = useNotifications();
  const hasUnread = !!useUnreadCount();

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={hasUnread && <MarkAllReadButton />}
      />
      <PushPermissionBanner />
      <QueryContent query={query}>
        {notifications =>
          notifications.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
            />
          ) : (
            <ItemList
              isFullBleed
              data={notifications}
              keyExtractor={notification => notification.id}
              renderItem={({item}) => <NotificationRow notification={item} />}
              onRefresh={() => refreshQueries(query)}
              {...getPagingProps(query)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MarkAllReadButton() {
  const {t} = useTranslation();
  const {mutate: markAllRead, isPending} = useMarkAllNotificationsRead();

  return (
    <Button
      label={t('notifications.markAllRead')}
      variant="text"
      size="small"
      disabled={isPending}
      onPress={() =>
        markAllRead(undefined, {onError: ({message}) => showToast({message})})
      }
    />
  );
}
