import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsLargeText} from '../../theme';
import {AppText, Icon, Touchable} from '../shared';

/** A sheet with this many choices shows a filter. */
export const MIN_FILTERED_CHOICE_COUNT = 7;
/** A sheet's scroll view renders every row. The filter reaches the choices past this count. */
export const MAX_CHOICE_COUNT = 100;

const INDICATORS = {
  checkbox: {
    checked: 'check-circle',
    unchecked: 'checkbox-blank-circle-outline',
  },
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface ChoiceRowProps {
  role: keyof typeof INDICATORS;
  title: string;
  subtitle: string;
  leading: ReactNode;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A checkbox or a radio button that is a whole row of a sheet. */
export function ChoiceRow({
  title,
  subtitle,
  leading,
  isChecked,
  ...touchableProps
}: ChoiceRowProps) {
  const isLargeText = useIsLargeText();
  const {checked, unchecked} = INDICATORS[touchableProps.role];

  return (
    <Touchable aria-checked={isChecked} style={styles.row} {...touchableProps}>
      {!isLargeText && leading}
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <Icon
        name={isChecked ? checked : unchecked}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: {flex: 1},
});
