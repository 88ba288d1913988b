import type {StaticScreenProps} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useAuth';
import {useUserSearch} from '../../hooks/useFriends';
import {normalizeHandle} from '../../utils/friends';
import {
  EmptyState,
  ItemList,
  QueryContent,
  Screen,
  SearchField,
  SkeletonList,
  StackHeader,
} from '../shared';
import {useInviteFriend} from '../Social/useInviteFriend';
import {RelationshipRow} from './RelationshipRow';

const MAX_TEXT_LENGTH = 30;

/** An invitation link opens it with the inviter's `handle`. */
export function AddFriendScreen({route}: StaticScreenProps<{handle?: string}>) {
  const {t} = useTranslation();
  const {handle} = route.params;
  const [text, setText] = useState(handle ?? '');

  // A second link reuses the open screen.
  useEffect(() => setText(handle ?? ''), [handle]);

  return (
    <Screen isKeyboardAvoiding>
      <StackHeader hasDivider={false}>
        <SearchField
          icon="at"
          value={text}
          onChangeText={setText}
          placeholder={t('friends.add.placeholder')}
          maxLength={MAX_TEXT_LENGTH}
          autoFocus={!handle}
        />
      </StackHeader>
      <UserResults prefix={normalizeHandle(text)} />
    </Screen>
  );
}

function UserResults({prefix}: {prefix: string}) {
  const {t} = useTranslation();
  const {handle} = useCurrentUser();
  const query = useUserSearch(prefix);
  const inviteAction = useInviteFriend();

  function renderInvitation(cause: 'intro' | 'noResults' | 'ownHandle') {
    return (
      <EmptyState
        icon="account-search-outline"
        title={t(`friends.add.${cause}Title`)}
        message={t(`friends.add.${cause}Message`, {handle, text: prefix})}
        action={inviteAction}
      />
    );
  }

  if (prefix === '') {
    return renderInvitation('intro');
  }
  if (query.data?.length === 0) {
    return query.isPlaceholderData ? (
      <SkeletonList variant="row" />
    ) : (
      renderInvitation(prefix === handle ? 'ownHandle' : 'noResults')
    );
  }
  return (
    <QueryContent query={query}>
      {users => (
        <ItemList
          isFullBleed
          data={users}
          keyExtractor={user => user.id}
          renderItem={({item}) => <RelationshipRow user={item} />}
        />
      )}
    </QueryContent>
  );
}
