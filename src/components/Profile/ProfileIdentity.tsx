import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {DISPLAY_NAME_ENTITY_ID} from '../../sync/social/socialOperations';
import {spacing} from '../../theme';
import {AppText, Avatar, Icon, openSheet, Touchable} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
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
        <AppText
          variant="heading"
          maxFontSizeMultiplier={1.5}
          align="center"
          style={styles.nameText}>
          {display_name}
        </AppText>
        <Icon name="pencil-outline" size={16} color="textSecondary" />
      </Touchable>
      <View>
        <SyncMarker entityId={DISPLAY_NAME_ENTITY_ID} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.sm},
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  nameText: {flexShrink: 1},
});
