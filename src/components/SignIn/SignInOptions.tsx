import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {spacing} from '../../theme';
import {LegalConsent} from '../Legal/LegalLinks';
import {Button, useToastClearance} from '../shared';
import {AppleSignInButton} from './AppleSignInButton';

export function SignInOptions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appleSignIn} = usePlatform();
  const handleLayout = useToastClearance();

  return (
    <View onLayout={handleLayout} style={styles.options}>
      {appleSignIn.isSupported && <AppleSignInButton />}
      <Button
        label={t('signIn.welcome.continueWithEmail')}
        icon="email-outline"
        onPress={() => navigation.navigate('EnterEmail')}
      />
      <LegalConsent />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    gap: 10,
    paddingBottom: spacing.lg,
  },
});
