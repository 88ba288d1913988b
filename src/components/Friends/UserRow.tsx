import {useNavigation} from '@react-navigation/native';
import type {UserSummary} from '../../types/api';
import {PersonRow, type PersonRowProps} from './PersonRow';

interface UserRowProps extends Pick<
  PersonRowProps,
  'action' | 'isActionBelow'
> {
  user: UserSummary;
}

/** Opens the user's profile. */
export function UserRow({user, ...rowProps}: UserRowProps) {
  const navigation = useNavigation();

  return (
    <PersonRow
      name={user.display_name}
      subtitle={`@${user.handle}`}
      onPress={() => navigation.navigate('FriendProfile', {userId: user.id})}
      {...rowProps}
    />
  );
}
