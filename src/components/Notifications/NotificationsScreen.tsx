import {useTranslation} from 'react-i18next';
import {
  useNotificationHistory,
  useNotificationWrites,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {useIsLargeText} from '../../theme';
import type {NotificationResponse} from '../../types/api';
import {useAddFriendAction} from '../Friends/useAddFriendAction';
import {PushPermissionBanner} from '../Settings/PushPermissionBanner';
import {
  Button,
  EmptyState,
  getPagingProps,
  HeaderIconButton,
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
  const addFriendAction = useAddFriendAction();
  const newest = query.data?.at(0);

  return (
    <Screen>
      <StackHeader
        title={t('notifications.title')}
        actions={hasUnread && newest && <MarkAllReadButton newest={newest} />}
      />
      <QueryContent query={query}>
        {notifications =>
          notifications.length === 0 ? (
            <>
              <PushPermissionBanner />
              <EmptyState
                icon="bell-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
                action={{...addFriendAction, variant: 'secondary'}}
              />
            </>
          ) : (
            <ItemList
              isFullBleed
              data={notifications}
              keyExtractor={notification => notification.id}
              renderItem={({item}) => <NotificationRow notification={item} />}
              ListHeaderComponent={PushPermissionBanner}
              onRefresh={() => refreshQueries(query)}
              {...getPagingProps(query)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MarkAllReadButton({newest}: {newest: NotificationResponse}) {
  const {t} = useTranslation();
  const {markAllRead} = useNotificationWrites();
  const action = {
    label: t('notifications.markAllRead'),
    onPress: () => markAllRead(newest).catch(showSaveFailure),
  };

  return useIsLargeText() ? (
    <HeaderIconButton icon="check-all" color="primary" {...action} />
  ) : (
    <Button variant="text" size="small" {...action} />
  );
}
