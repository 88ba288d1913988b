import {StyleSheet, View} from 'react-native';
import {spacing, tones, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ContextLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  numberOfLines?: number;
}

/** A small icon and text, such as the third line of a PlaceCard. */
export function ContextLine({
  icon,
  text,
  tone = 'neutral',
  numberOfLines = 1,
}: ContextLineProps) {
  const color = tones[tone].foreground;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});
