import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAuth} from '../../hooks/useAuth';
import {spacing} from '../../theme';
import {
  ALL_EDGES,
  AppText,
  Banner,
  ForkmarkMark,
  Screen,
  ScrollContent,
} from '../shared';
import {SignInOptions} from './SignInOptions';
import {WelcomeIllustration} from './WelcomeIllustration';

export function WelcomeScreen() {
  const {t} = useTranslation();
  const {isSessionExpired, isAccountDeleted} = useAuth();

  return (
    <Screen edges={ALL_EDGES}>
      {isSessionExpired && (
        <Banner message={t('signIn.welcome.sessionExpired')} />
      )}
      {isAccountDeleted && (
        <Banner message={t('signIn.welcome.accountDeleted')} />
      )}
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <ForkmarkMark />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <AppText role="heading" variant="headline">
          {t('signIn.welcome.headline')}
        </AppText>
        <AppText variant="lead" color="textSecondary">
          {t('signIn.welcome.subhead')}
        </AppText>
        <WelcomeIllustration />
        <SignInOptions />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: 0,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
});
