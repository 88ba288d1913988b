import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {useDeleteAccount} from '../../hooks/useDeleteAccount';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {normalizeHandle} from '../../utils/friends';
import {useStoreSubscription} from '../Pro/useStoreSubscription';
import {
  AppText,
  Banner,
  Button,
  Card,
  IconTile,
  Screen,
  ScrollContent,
  showToast,
  StackHeader,
  TextField,
} from '../shared';

const CONSEQUENCES = [
  {name: 'places', icon: 'bookmark-remove-outline'},
  {name: 'lists', icon: 'playlist-remove'},
  {name: 'friends', icon: 'account-remove-outline'},
  {name: 'subscription', icon: 'credit-card-outline'},
] as const;

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const {handle} = useCurrentUser();
  const isOnline = useIsOnline();
  const subscription = useStoreSubscription();
  const deletion = useDeleteAccount(() =>
    showToast({message: t('settings.deletion.done')}),
  );
  const [text, setText] = useState('');
  const typedHandle = normalizeHandle(text);
  const failure = isOnline
    ? deletion.error?.message
    : t('settings.deletion.offline');

  return (
    <Screen>
      <StackHeader title={t('settings.deletion.title')} />
      <ScrollContent>
        <AppText color="textSecondary">{t('settings.deletion.intro')}</AppText>
        <Card style={styles.consequences}>
          {CONSEQUENCES.map(({name, icon}) => (
            <View key={name} style={styles.consequence}>
              <IconTile icon={icon} tone="error" />
              <AppText style={styles.text}>
                {t(`settings.deletion.${name}`)}
              </AppText>
            </View>
          ))}
        </Card>
        {subscription?.openInStore && (
          <Button
            label={t('pro.active.manage')}
            variant="secondary"
            size="medium"
            onPress={subscription.openInStore}
          />
        )}
        <TextField
          label={t('settings.deletion.label')}
          hint={t('settings.deletion.hint', {handle})}
          icon="at"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {!!failure && <Banner isRounded tone="error" message={failure} />}
        <Button
          label={t('settings.deletion.submit')}
          variant="destructive"
          disabled={typedHandle !== handle || !isOnline}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(typedHandle)}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: {gap: spacing.md},
  consequence: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
