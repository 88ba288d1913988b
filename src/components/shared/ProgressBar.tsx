import {View} from 'react-native';
import {createStyles, radii, tones, useTheme, type Tone} from '../../theme';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: colors[tones[tone].foreground],
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radii.pill},
}));
