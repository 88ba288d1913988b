import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radii, tones, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

// Below this window width, in units of the text size, five stars truncate a row's text.
const MIN_WIDTH_FOR_FIVE_STARS = 350;

/** Returns the tone of a rating on the ten-point scale. */
export function getRatingTone(rating: number): Tone {
  if (rating >= 8) {
    return 'primary';
  }
  return rating >= 5 ? 'warning' : 'error';
}

interface RatingBadgeProps {
  rating: number;
  /** The scale that `rating` is in: stars for `five`, a number for `ten`. */
  scale: 'five' | 'ten';
  size?: 'regular' | 'large';
}

export function RatingBadge({
  rating,
  scale,
  size = 'regular',
}: RatingBadgeProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLarge = size === 'large';

  if (scale === 'five') {
    return <Stars rating={rating} size={isLarge ? 22 : 14} />;
  }
  const {foreground, background} = tones[getRatingTone(rating)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.ratingOutOfTen', {rating})}
      style={[
        styles.circle,
        isLarge && styles.largeCircle,
        {backgroundColor: colors[background]},
      ]}>
      <AppText
        variant={isLarge ? 'heading' : 'rowTitle'}
        color={foreground}
        maxFontSizeMultiplier={1.4}>
        {rating}
      </AppText>
    </View>
  );
}

function Stars({rating, size = 14}: {rating: number; size?: number}) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width / fontScale < MIN_WIDTH_FOR_FIVE_STARS;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.ratingInStars', {count: rating})}
      style={styles.stars}>
      {isCompact ? (
        <>
          <AppText variant="rowTitle">{rating}</AppText>
          <Icon isInline name="star" size={16} color="star" />
        </>
      ) : (
        STAR_VALUES.map(value => (
          <Icon
            key={value}
            name={value <= rating ? 'star' : 'star-outline'}
            size={size}
            color="star"
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  largeCircle: {width: 54, height: 54},
  stars: {flexDirection: 'row', alignItems: 'center'},
});
