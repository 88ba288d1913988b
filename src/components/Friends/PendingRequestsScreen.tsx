import {useTranslation} from 'react-i18next';
import {useFriendRequests} from '../../hooks/useFriends';
import {PushPermissionBanner} from '../Settings/PushPermissionBanner';
import {
  EmptyState,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  SectionLabel,
  StackHeader,
} from '../shared';
import {RelationshipRow} from './RelationshipRow';
import {useAddFriendAction} from './useAddFriendAction';

export function PendingRequestsScreen() {
  const {t} = useTranslation();
  const addFriendAction = useAddFriendAction();
  const query = useFriendRequests();

  return (
    <Screen>
      <StackHeader title={t('friends.requests.title')} />
      <PushPermissionBanner />
      <QueryContent query={query}>
        {({received, sent}) =>
          received.length + sent.length === 0 ? (
            <EmptyState
              icon="account-clock-outline"
              title={t('friends.requests.emptyTitle')}
              message={t('friends.requests.emptyMessage')}
              action={addFriendAction}
            />
          ) : (
            <ItemList
              isFullBleed
              data={[...received, ...sent]}
              keyExtractor={request => request.user.id}
              renderItem={({item}) => (
                <>
                  {item === received[0] && (
                    <SectionLabel
                      isInset
                      label={t('friends.requests.received')}
                    />
                  )}
                  {item === sent[0] && (
                    <SectionLabel isInset label={t('friends.requests.sent')} />
                  )}
                  <RelationshipRow user={item.user} />
                </>
              )}
              onRefresh={() => refreshQueries(query)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
