import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing, tones, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small tinted status label, such as "Saved" or "Pro". */
export function Badge({label, icon, tone = 'primary', style}: BadgeProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="tabLabel" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
