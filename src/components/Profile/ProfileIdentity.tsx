import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {spacing} from '../../theme';
import {AppText, Avatar} from '../shared';

export function ProfileIdentity() {
  const {display_name} = useCurrentUser();
  return (
    <View style={styles.identity}>
      <Avatar name={display_name} size={92} />
      <AppText variant="heading" align="center">
        {display_name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
});
