import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, spacing, useIsLargeText} from '../../theme';
import type {Category} from '../../types/models';
import {AppText} from './AppText';
import {Card} from './Card';
import {CategoryTile} from './Tiles';
import {Touchable, type TouchableProps} from './Touchable';

type Detail = string | null | undefined;

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

interface PlaceCardProps extends Omit<TouchableProps, 'children' | 'style'> {
  place: {name: string; category: Category; city?: string | null};
  /** `compact` has a smaller tile; `row` is full width, with a divider. */
  variant?: 'card' | 'compact' | 'row';
  /** Follows the category on the second line. Defaults to the city. */
  detail?: string;
  /** Null keeps the rank column for an unranked place. */
  rank?: number | null;
  /** The third line, usually a ContextLine. */
  context?: ReactNode;
  /** Static content on the right, such as a rating or a distance. */
  trailing?: ReactNode;
  /** A control on the right. Screen readers reach it separately from the card. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const PlaceCard = memo(function PlaceCardContent({
  place,
  variant = 'card',
  detail,
  rank,
  context,
  trailing,
  action,
  style,
  ...touchableProps
}: PlaceCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const detailLineCount = variant === 'row' ? 1 : 2;

  return (
    <Card style={[styles.card, variant === 'row' && styles.row, style]}>
      <Touchable
        role={touchableProps.onPress ? 'button' : 'none'}
        style={[styles.main, variant === 'row' && styles.rowMain]}
        {...touchableProps}>
        {rank !== undefined && (
          <AppText
            aria-label={rank ? t('common.rank', {rank}) : undefined}
            variant="rowTitle"
            color="textSecondary"
            align="center"
            style={styles.rank}>
            {rank}
          </AppText>
        )}
        {!isLargeText && (
          <CategoryTile
            category={place.category}
            size={variant === 'card' ? 52 : 42}
          />
        )}
        <View style={styles.lines}>
          <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
            {place.name}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={isLargeText ? 3 : detailLineCount}>
            {joinDetails(
              t(`categories.${place.category}`),
              detail ?? place.city,
            )}
          </AppText>
          {context}
        </View>
        {trailing}
      </Touchable>
      {!!action && (
        <View style={variant === 'row' ? styles.rowAction : styles.action}>
          {action}
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  row: {
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
    backgroundColor: colors.transparent,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  rowMain: {paddingHorizontal: spacing.gutter},
  rank: {minWidth: 20, marginRight: -2, fontVariant: ['tabular-nums']},
  lines: {flex: 1, gap: 1},
  action: {paddingRight: spacing.md},
  rowAction: {paddingRight: spacing.gutter},
}));
