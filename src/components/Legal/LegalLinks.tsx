import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import {AppText, Touchable} from '../shared';

const LEGAL_SCREENS = ['Terms', 'Privacy'] as const;

/** Links to Terms and Privacy, side by side. */
export function LegalLinks() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {LEGAL_SCREENS.map(screen => (
        <Touchable
          key={screen}
          role="link"
          onPress={() => navigation.navigate(screen)}
          style={styles.target}>
          <AppText variant="caption" color="textSecondary" style={styles.link}>
            {t(`legal.links.${screen}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The sentence below the sign-in buttons. */
export function LegalConsent() {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.consent}>
      <Trans
        i18nKey="legal.consent"
        components={{
          terms: <InlineLink screen="Terms" />,
          privacy: <InlineLink screen="Privacy" />,
        }}
      />
    </AppText>
  );
}

function InlineLink({
  screen,
  children,
}: PropsWithChildren<{screen: (typeof LEGAL_SCREENS)[number]}>) {
  const navigation = useNavigation();
  return (
    <AppText
      role="link"
      variant="caption"
      color="textSecondary"
      onPress={() => navigation.navigate(screen)}
      style={styles.link}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
  target: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
  },
  consent: {paddingTop: spacing.xs},
  link: {textDecorationLine: 'underline'},
});
