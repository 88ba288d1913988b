import {StyleSheet, View} from 'react-native';
import {
  radii,
  spacing,
  tones,
  useIsLargeText,
  useTheme,
  type Tone,
} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
  /** Rounds the corners, for use inside a gutter. */
  isRounded?: boolean;
}

export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  isRounded,
}: BannerProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  return (
    <View
      style={[
        styles.banner,
        isRounded && styles.rounded,
        isLargeText && styles.wrapping,
        {backgroundColor: colors[background]},
      ]}>
      {!isLargeText && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        color={foreground}
        style={isLargeText ? styles.wrappingMessage : styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable hitSlop={spacing.gutter} onPress={action.onPress}>
          <AppText variant="label" color={foreground} style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  rounded: {paddingHorizontal: spacing.md, borderRadius: radii.input},
  message: {flex: 1},
  // The action moves below a message that needs the full width.
  wrapping: {flexWrap: 'wrap', rowGap: 0},
  wrappingMessage: {flexGrow: 1, flexShrink: 1},
  action: {fontWeight: '700', textDecorationLine: 'underline'},
});
