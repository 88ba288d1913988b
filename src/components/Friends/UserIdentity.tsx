import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {UserSummary} from '../../types/api';
import {AppText, Avatar} from '../shared';

export const IDENTITY_AVATAR_SIZE = 80;

export function UserIdentity({user}: {user: UserSummary}) {
  return (
    <View style={styles.identity}>
      <Avatar name={user.display_name} size={IDENTITY_AVATAR_SIZE} />
      <View style={styles.names}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.5}
          align="center">
          {user.display_name}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center">
          @{user.handle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm},
  names: {alignSelf: 'stretch'},
});
