import type {UserProfile} from '../../types/api';
import {RelationshipButtons} from './RelationshipButtons';
import {UserRow} from './UserRow';

export function RelationshipRow({user}: {user: UserProfile}) {
  return (
    <UserRow
      user={user}
      action={
        <RelationshipButtons user={user} relationship={user.relationship} />
      }
      isActionBelow={user.relationship === 'request_received'}
    />
  );
}
