import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SectionLabelProps {
  label: string;
  action?: {label: string; onPress: () => void};
  /** Adds the gutter and vertical spacing, for use above full-width ListRows. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({
  label,
  action,
  isInset,
  style,
}: SectionLabelProps) {
  return (
    <View style={[styles.labelRow, isInset && styles.inset, style]}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        style={styles.label}>
        {label}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          hitSlop={spacing.gutter}
          onPress={action.onPress}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface SectionProps extends Omit<SectionLabelProps, 'isInset'> {
  children: ReactNode;
}

/** A SectionLabel above evenly spaced content. */
export function Section({style, children, ...labelProps}: SectionProps) {
  return (
    <View style={[styles.section, style]}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  inset: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 20,
    paddingBottom: spacing.xs,
  },
  action: {flexShrink: 1},
  label: {flexGrow: 1, flexShrink: 1},
});
