import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {
  createStyles,
  getHitSlop,
  radii,
  spacing,
  useIsLargeText,
} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const HEIGHT = 32;
const MAX_WIDTH = 280;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A computed icon color, such as a tag's. */
  iconColorValue?: string;
  isSelected?: boolean;
  /** Replaces the icon with a lock, for a Pro feature. */
  isLocked?: boolean;
}

/** A pill: a button with `onPress`, and a static label without. */
export function Chip({
  label,
  icon,
  iconColorValue,
  isSelected,
  isLocked,
  style,
  ...touchableProps
}: ChipProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const iconName = isLocked ? 'lock-outline' : icon;
  const maxWidth = useIsLargeText() ? ('100%' as const) : MAX_WIDTH;
  const chipStyle = [
    styles.chip,
    {maxWidth},
    isSelected && styles.selected,
    style,
  ];
  const content = (
    <>
      {iconName && (
        <Icon
          name={iconName}
          size={16}
          color={color}
          colorValue={iconColorValue}
        />
      )}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={chipStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={isLocked ? t('common.locked') : undefined}
      hitSlop={getHitSlop(HEIGHT)}
      style={chipStyle}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({children}: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

interface ChipBarProps extends PropsWithChildren {
  /** Offsets the bar's padding, for a parent that has a gutter and gaps. */
  isInsideGutter?: boolean;
}

/** One scrolling line of chips, from screen edge to screen edge. */
export function ChipBar({isInsideGutter, children}: ChipBarProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, isInsideGutter && styles.offsetBar]}
      contentContainerStyle={styles.barContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  bar: {flexGrow: 0, flexShrink: 0},
  offsetBar: {marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm},
  barContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
