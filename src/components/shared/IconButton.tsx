import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  createStyles,
  getHitSlop,
  radii,
  spacing,
  type ColorName,
} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const SIZE = 40;
const MAX_BADGE_COUNT = 99;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  iconSize = variant === 'plain' ? 26 : 21,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      aria-label={
        hasBadge ? t('common.badgeLabel', {label, count: badgeCount}) : label
      }
      hitSlop={getHitSlop(SIZE)}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color} />
      {hasBadge && (
        <View style={styles.badge}>
          <AppText variant="tabLabel" color="onBadge" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
