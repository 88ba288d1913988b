import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {spacing, useTheme} from '../../theme';

/** A gradient that keeps the status bar legible over a map. */
export function StatusBarScrim() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId().replace(/\W/g, '');

  if (insets.top === 0) {
    return null;
  }
  return (
    <View aria-hidden pointerEvents="none" style={styles.scrim}>
      <Svg width="100%" height={insets.top + spacing.lg}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.9} />
            <Stop
              offset="0.5"
              stopColor={colors.background}
              stopOpacity={0.55}
            />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: 0, left: 0, right: 0},
});
