import {StyleSheet, View} from 'react-native';
import {spacing, tones, useIsLargeText, type Tone} from '../../theme';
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
  numberOfLines,
}: ContextLineProps) {
  const color = tones[tone].foreground;
  const defaultLineCount = useIsLargeText() ? 2 : 1;
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon isInline name={icon} size={14} color={color} />
      </View>
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={numberOfLines ?? defaultLineCount}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: spacing.xs},
  // Centers the icon on the text's first line.
  icon: {paddingTop: 1},
  text: {flexShrink: 1},
});
