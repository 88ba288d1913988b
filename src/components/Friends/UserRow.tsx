import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {UserSummary} from '../../types/api';
import {Avatar, ListRow} from '../shared';

interface UserRowProps {
  user: UserSummary;
  action?: ReactNode;
  hasDivider?: boolean;
}

/** Opens the user's profile. */
export function UserRow({user, ...rowProps}: UserRowProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={user.display_name}
      subtitle={`@${user.handle}`}
      leading={<Avatar name={user.display_name} />}
      onPress={() => navigation.navigate('FriendProfile', {userId: user.id})}
      {...rowProps}
    />
  );
}
