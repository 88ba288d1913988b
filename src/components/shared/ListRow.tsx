import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Switch, View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, spacing, useIsLargeText, useTheme} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './Tiles';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A line below the subtitle, usually a ContextLine. */
  context?: ReactNode;
  icon?: IconName;
  /** Replaces the icon tile, for example with an Avatar. Large text hides both. */
  leading?: ReactNode;
  /** Secondary text on the right, such as the current setting. */
  value?: string;
  /** Static content that replaces a pressable row's chevron; null removes it. */
  trailing?: ReactNode;
  /** A control on the right. Screen readers reach it separately from the row. */
  action?: ReactNode;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Shows a lock in place of the chevron, for a Pro feature. */
  isLocked?: boolean;
  hasDivider?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A full-width row for people, settings and menus. */
export function ListRow({
  title,
  subtitle,
  context,
  icon,
  leading,
  value,
  trailing,
  action,
  isDestructive,
  isSelected,
  isLocked,
  hasDivider = true,
  onPress,
  style,
}: ListRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = !!value && (
    <AppText
      variant="secondary"
      color="textSecondary"
      numberOfLines={1}
      style={!isLargeText && styles.value}>
      {value}
    </AppText>
  );
  const iconTile = icon && (
    <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
  );
  const hasIndicator = onPress && trailing === undefined && !action;
  const content = (
    <>
      {!isLargeText && (leading ?? iconTile)}
      <View style={styles.lines}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={isLargeText ? 4 : 2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
        {context}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasIndicator && (
        <Icon
          name={isLocked ? 'lock-outline' : 'chevron-right'}
          color="textSecondary"
        />
      )}
    </>
  );

  return (
    <View style={[styles.row, hasDivider && styles.divider, style]}>
      {onPress ? (
        <Touchable
          aria-selected={isSelected}
          accessibilityHint={isLocked ? t('common.locked') : undefined}
          onPress={onPress}
          style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'context' | 'icon' | 'hasDivider'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          thumbColor={colors.thumb}
          trackColor={{false: colors.track, true: colors.primary}}
        />
      }
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  divider: {borderBottomWidth: 1, borderBottomColor: colors.border},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1},
  value: {maxWidth: '45%'},
}));
