import {useTranslation} from 'react-i18next';
import {
  useNotificationHistory,
  useNotificationWrites,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {useAddFriendAction} from '../Friends/useAddFriendAction';
import {PushPermissionBanner} from '../Settings/PushPermissionBanner';
import {
  Button,
  EmptyState,
  getPagingProps,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  showSaveFailure,
  StackHeader,
} from '../shared';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const query = useNotificationHistory();
  const hasUnread = !!useUnreadCount();
  const {markAllRead} = useNotificationWrites();
  const addFriendAction = useAddFriendAction();
  const newest = query.data?.at(0);

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={
          hasUnread &&
          newest && (
            <Button
              label={t('notifications.markAllRead')}
              variant="text"
              size="small"
              onPress={() => markAllRead(newest).catch(showSaveFailure)}
            />
          )
        }
      />
      <PushPermissionBanner />
      <QueryContent query={query}>
        {notifications =>
          notifications.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('notifications.emptyTitle')}
              message={t('notifications.emptyMessage')}
              action={{...addFriendAction, variant: 'secondary'}}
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
