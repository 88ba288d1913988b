import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBlockedUsers} from '../../hooks/useModeration';
import {spacing} from '../../theme';
import type {UserSummary} from '../../types/api';
import {PersonRow} from '../Friends/PersonRow';
import {useRelationshipActions} from '../Friends/useRelationshipActions';
import {
  AppText,
  Button,
  EmptyState,
  ItemList,
  QueryContent,
  refreshQueries,
  Screen,
  StackHeader,
} from '../shared';

export function BlockedUsersScreen() {
  const {t} = useTranslation();
  const query = useBlockedUsers();

  return (
    <Screen>
      <StackHeader title={t('moderation.blocked.title')} />
      <QueryContent query={query}>
        {users =>
          users.length === 0 ? (
            <EmptyState
              icon="shield-check-outline"
              title={t('moderation.blocked.emptyTitle')}
              message={t('moderation.blocked.emptyMessage')}
            />
          ) : (
            <ItemList
              isFullBleed
              data={users}
              keyExtractor={user => user.id}
              renderItem={({item}) => <BlockedUserRow user={item} />}
              ListFooterComponent={
                <AppText
                  variant="secondary"
                  color="textSecondary"
                  style={styles.explanation}>
                  {t('moderation.blocked.explanation')}
                </AppText>
              }
              onRefresh={() => refreshQueries(query)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function BlockedUserRow({user}: {user: UserSummary}) {
  const {t} = useTranslation();
  const {changeRelationship, pendingChange} = useRelationshipActions(user);
  const action = t('moderation.unblock');

  return (
    <PersonRow
      name={user.display_name}
      subtitle={`@${user.handle}`}
      action={
        <Button
          label={action}
          aria-label={t('friends.actions.named', {
            action,
            name: user.display_name,
          })}
          variant="secondary"
          size="small"
          isLoading={pendingChange !== null}
          onPress={() => changeRelationship('unblock')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({explanation: {padding: spacing.gutter}});
