import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {Trans} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../shared';

interface LegalLinksProps {
  textKey: 'legal.links' | 'legal.consent';
}

/** A line of small print that links to Terms and Privacy. */
export function LegalLinks({textKey}: LegalLinksProps) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.line}>
      <Trans
        i18nKey={textKey}
        components={{
          terms: <LegalLink screen="Terms" />,
          privacy: <LegalLink screen="Privacy" />,
        }}
      />
    </AppText>
  );
}

function LegalLink({
  screen,
  children,
}: PropsWithChildren<{screen: 'Terms' | 'Privacy'}>) {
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
  line: {paddingTop: spacing.xs},
  link: {textDecorationLine: 'underline'},
});
