import {createStyles, spacing} from '../../theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Touchable} from './Touchable';

export interface Stat {
  label: string;
  /** Undefined while the count is unknown. */
  value: number | undefined;
  onPress?: () => void;
}

export function StatsCard({stats}: {stats: Stat[]}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({label, value, onPress}, index) => {
        const valueText = value?.toLocaleString() ?? '–';
        return (
          <Touchable
            key={label}
            role={onPress ? 'button' : 'none'}
            aria-label={`${valueText} ${label}`}
            onPress={onPress}
            style={[styles.stat, index > 0 && styles.divider]}>
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {valueText}
            </AppText>
            <AppText
              variant="secondary"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.6}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', paddingHorizontal: 0},
  stat: {
    flex: 1,
    alignItems: 'center',
    minHeight: 44,
    paddingHorizontal: spacing.xs,
  },
  divider: {borderLeftWidth: 1, borderLeftColor: colors.border},
}));
