import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {
  ALL_EDGES,
  AppText,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';

export function TermsScreen() {
  return <PolicyText name="terms" />;
}

export function PrivacyScreen() {
  return <PolicyText name="privacy" />;
}

function PolicyText({name}: {name: 'terms' | 'privacy'}) {
  const {t} = useTranslation();
  const sections = t(`legal.${name}.sections`, {returnObjects: true});

  return (
    <Screen edges={ALL_EDGES}>
      <StackHeader title={t(`legal.${name}.title`)} />
      <ScrollContent contentContainerStyle={styles.content}>
        <AppText variant="lead">{t(`legal.${name}.summary`)}</AppText>
        {sections.map(({heading, paragraphs}) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="sheetTitle">
              {heading}
            </AppText>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingTop: spacing.gutter},
  section: {gap: spacing.sm},
});
