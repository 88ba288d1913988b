import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserSummary} from '../../types/api';
import {filterUsers, getFirstName} from '../../utils/friends';
import {MAX_COLLABORATOR_COUNT} from '../../utils/lists';
import {
  AppText,
  Chip,
  ChipGroup,
  SearchField,
  Section,
  showToast,
} from '../shared';

// Beyond this many friends, a filter reaches the rest.
const MAX_SUGGESTION_COUNT = 8;

interface GroupPickerProps {
  friends: UserSummary[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export function GroupPicker({
  friends,
  selectedIds,
  onChange,
}: GroupPickerProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const suggestions = filterUsers(friends, text).slice(0, MAX_SUGGESTION_COUNT);
  const shownFriends = friends.filter(
    friend => suggestions.includes(friend) || selectedIds.includes(friend.id),
  );

  function toggleFriend(friendId: string): void {
    if (selectedIds.includes(friendId)) {
      onChange(selectedIds.filter(id => id !== friendId));
    } else if (selectedIds.length < MAX_COLLABORATOR_COUNT) {
      onChange([...selectedIds, friendId]);
    } else {
      const limit = MAX_COLLABORATOR_COUNT;
      showToast({message: t('recommendations.groupFull', {limit})});
    }
  }

  function getLabel(friend: UserSummary): string {
    const name = getFirstName(friend);
    const hasDuplicateName = shownFriends.some(
      other => other !== friend && getFirstName(other) === name,
    );
    return hasDuplicateName ? `@${friend.handle}` : name;
  }

  return (
    <Section label={t('recommendations.who')}>
      {friends.length > MAX_SUGGESTION_COUNT && (
        <SearchField
          placeholder={t('recommendations.findFriend')}
          value={text}
          onChangeText={setText}
        />
      )}
      <ChipGroup>
        {shownFriends.map(friend => (
          <Chip
            key={friend.id}
            label={getLabel(friend)}
            icon={selectedIds.includes(friend.id) ? 'check' : undefined}
            isSelected={selectedIds.includes(friend.id)}
            onPress={() => toggleFriend(friend.id)}
          />
        ))}
      </ChipGroup>
      {suggestions.length === 0 && (
        <AppText color="textSecondary">{t('friends.noMatchTitle')}</AppText>
      )}
    </Section>
  );
}
