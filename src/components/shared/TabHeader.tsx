import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {TabHeaderActions} from './TabHeaderActions';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** This tab's own IconButtons. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({title, subtitle, actions}: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="tabTitle">
          {title}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.subtitle}>
          {subtitle}
        </AppText>
      </View>
      <TabHeaderActions>{actions}</TabHeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  titles: {flex: 1},
  // Reserved while the subtitle loads, so that the content below does not shift.
  subtitle: {minHeight: 18},
});
