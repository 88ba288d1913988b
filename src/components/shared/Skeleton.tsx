import {useTranslation} from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Card} from './Card';

const TITLE_WIDTHS = ['72%', '54%', '64%'] as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.pill,
}: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, {width, height, borderRadius: radius}]} />;
}

interface SkeletonListProps {
  /** `card` is shaped like a PlaceCard, `row` like a ListRow. */
  variant?: 'card' | 'row';
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonList({
  variant = 'card',
  rowCount = 6,
  style,
}: SkeletonListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCard = variant === 'card';
  const Row = isCard ? Card : View;
  const tileSize = isCard ? 52 : 42;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, isCard && styles.cardList, style]}>
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} style={[styles.item, !isCard && styles.row]}>
          <SkeletonBlock
            width={tileSize}
            height={tileSize}
            radius={tileSize / 4}
          />
          <View style={styles.lines}>
            <SkeletonBlock
              width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]}
              height={12}
            />
            <SkeletonBlock width="38%" height={10} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  block: {backgroundColor: colors.border, opacity: 0.6},
  list: {flexShrink: 1, overflow: 'hidden'},
  cardList: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  item: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  row: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  lines: {flex: 1, gap: 10},
}));
