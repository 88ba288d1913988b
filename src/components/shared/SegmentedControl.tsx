import {View, type StyleProp, type ViewStyle} from 'react-native';
import {
  createStyles,
  getHitSlop,
  radii,
  spacing,
  useIsLargeText,
} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const HEIGHT = 38;

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      style={[styles.group, isLargeText && styles.wrappingGroup, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={getHitSlop(HEIGHT)}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText ? styles.fittedSegment : styles.equalSegment,
              isSelected && styles.selected,
            ]}>
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  group: {flexDirection: 'row', gap: spacing.sm},
  wrappingGroup: {flexWrap: 'wrap'},
  equalSegment: {flex: 1},
  fittedSegment: {flexGrow: 1, paddingHorizontal: spacing.md},
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1, fontWeight: '700'},
}));
