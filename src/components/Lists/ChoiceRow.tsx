import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText, Icon, Touchable} from '../shared';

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
  const {checked, unchecked} = INDICATORS[touchableProps.role];

  return (
    <Touchable aria-checked={isChecked} style={styles.row} {...touchableProps}>
      {leading}
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={2}>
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
