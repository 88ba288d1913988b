import {View} from 'react-native';
import {createStyles, spacing} from '../../theme';
import type {UserProfile} from '../../types/api';
import {RelationshipButtons} from './RelationshipButtons';
import {UserRow} from './UserRow';

const AVATAR_SIZE = 42;

/** A user and their buttons. Accept and Decline go below the name, to leave it room. */
export function RelationshipRow({user}: {user: UserProfile}) {
  const styles = useStyles();
  const buttons = (
    <RelationshipButtons user={user} relationship={user.relationship} />
  );

  if (user.relationship !== 'request_received') {
    return <UserRow user={user} action={buttons} />;
  }
  return (
    <View style={styles.row}>
      <UserRow user={user} hasDivider={false} />
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border},
  buttons: {
    paddingLeft: spacing.gutter + AVATAR_SIZE + spacing.md,
    paddingBottom: spacing.md,
  },
}));
