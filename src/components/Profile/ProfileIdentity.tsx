import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {spacing} from '../../theme';
import {AppText, Avatar, Icon, openSheet, Touchable} from '../shared';
import {DisplayNameForm} from './DisplayNameForm';

export function ProfileIdentity() {
  const {t} = useTranslation();
  const {display_name} = useCurrentUser();
  return (
    <View style={styles.identity}>
      <Avatar name={display_name} size={92} />
      <Touchable
        accessibilityHint={t('social.displayName.edit')}
        hitSlop={spacing.md}
        onPress={() => openSheet(<DisplayNameForm />)}
        style={styles.name}>
        <AppText variant="heading" align="center" style={styles.nameText}>
          {display_name}
        </AppText>
        <Icon name="pencil-outline" size={16} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
  name: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  nameText: {flexShrink: 1},
});
