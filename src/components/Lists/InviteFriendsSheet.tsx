import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFriends} from '../../hooks/useFriends';
import {useListWrites} from '../../hooks/useListWrites';
import {navigationRef} from '../../navigation/navigationRef';
import type {UserSummary} from '../../types/api';
import type {PlaceList} from '../../types/lists';
import {filterUsers} from '../../utils/friends';
import {MAX_COLLABORATOR_COUNT} from '../../utils/lists';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  EmptyState,
  QueryContent,
  SearchField,
  Sheet,
  showSaveFailure,
  showToast,
  useCloseSheet,
} from '../shared';
import {
  ChoiceRow,
  MAX_CHOICE_COUNT,
  MIN_FILTERED_CHOICE_COUNT,
} from './ChoiceRow';

export function InviteFriendsSheet({list}: {list: PlaceList}) {
  const {t} = useTranslation();
  const query = useFriends();
  const {inviteFriends} = useListWrites();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const memberIds = list.members.map(({user}) => user.id);
  const candidates =
    query.data?.filter(({id}) => !memberIds.includes(id)) ?? [];
  const selection = candidates.filter(({id}) => selectedIds.includes(id));
  const matches = filterUsers(candidates, text).slice(0, MAX_CHOICE_COUNT);
  const isFull = memberIds.length + selection.length >= MAX_COLLABORATOR_COUNT;

  async function sendInvitations() {
    await inviteFriends(list, selection);
    closeSheet();
    showToast({message: t('lists.invite.sent', {count: selection.length})});
  }

  function renderFriend({id, display_name: name, handle}: UserSummary) {
    const isChecked = selectedIds.includes(id);
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        title={name}
        subtitle={`@${handle}`}
        leading={<Avatar name={name} />}
        isChecked={isChecked}
        disabled={isFull && !isChecked}
        onPress={() =>
          setSelectedIds(
            isChecked
              ? selectedIds.filter(otherId => otherId !== id)
              : [...selectedIds, id],
          )
        }
      />
    );
  }

  return (
    <Sheet
      title={t('lists.invite.title')}
      subtitle={t('lists.invite.subtitle')}
      footer={
        candidates.length > 0 && (
          <>
            {isFull && (
              <Banner
                isRounded
                message={t('lists.invite.limit', {
                  limit: MAX_COLLABORATOR_COUNT,
                })}
              />
            )}
            <Button
              label={t('lists.invite.submit', {count: selection.length})}
              disabled={selection.length === 0}
              onPress={() => sendInvitations().catch(showSaveFailure)}
            />
          </>
        )
      }>
      {candidates.length >= MIN_FILTERED_CHOICE_COUNT && (
        <SearchField
          placeholder={t('lists.invite.filter')}
          value={text}
          onChangeText={setText}
        />
      )}
      <QueryContent query={query}>
        {friends =>
          candidates.length === 0 ? (
            <NoCandidates hasFriends={friends.length > 0} />
          ) : (
            <View>
              {matches.map(renderFriend)}
              {matches.length === 0 && (
                <AppText color="textSecondary" align="center">
                  {t('lists.invite.noMatch')}
                </AppText>
              )}
            </View>
          )
        }
      </QueryContent>
    </Sheet>
  );
}

function NoCandidates({hasFriends}: {hasFriends: boolean}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();

  return (
    <EmptyState
      icon="account-plus-outline"
      title={t(
        hasFriends
          ? 'lists.invite.allInvitedTitle'
          : 'lists.invite.noFriendsTitle',
      )}
      message={t('lists.invite.noFriendsMessage')}
      action={{
        label: t('lists.invite.addFriend'),
        onPress() {
          closeSheet();
          navigationRef.navigate('AddFriend', {});
        },
      }}
    />
  );
}
