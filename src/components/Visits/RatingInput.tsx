import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {spacing} from '../../theme';
import type {RatingScale} from '../../types/models';
import {toTenPoint} from '../../utils/ratings';
import {AppText, Icon, STAR_VALUES, Touchable} from '../shared';
import {RatingSlider} from './RatingSlider';

interface RatingInputProps {
  scale: RatingScale;
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Stars on the five-point scale, and a slider on the ten-point scale. */
export function RatingInput({scale, value, onChange}: RatingInputProps) {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const ratingWords = t('visits.ratingWords', {returnObjects: true});

  function changeRating(rating: number | null) {
    if (rating !== value) {
      haptics.trigger('selection');
      onChange(rating);
    }
  }

  const caption = (
    <View style={styles.caption}>
      <AppText
        variant="rowTitle"
        color={value === null ? 'textSecondary' : 'text'}>
        {value === null
          ? t('visits.ratePrompt')
          : ratingWords[toTenPoint(value, scale) - 1]}
      </AppText>
      {value !== null && (
        <Touchable
          aria-label={t('visits.clearRating')}
          hitSlop={14}
          onPress={() => changeRating(null)}>
          <Icon name="close-circle" size={16} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );

  if (scale === 'ten') {
    return (
      <RatingSlider value={value} onChange={changeRating} caption={caption} />
    );
  }
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('visits.rating')}
        style={styles.stars}>
        {STAR_VALUES.map(starCount => (
          <Touchable
            key={starCount}
            role="radio"
            aria-label={t('visits.stars', {count: starCount})}
            aria-checked={starCount === value}
            onPress={() => changeRating(starCount)}
            style={styles.star}>
            <Icon
              name={starCount <= (value ?? 0) ? 'star' : 'star-outline'}
              size={46}
              color="star"
            />
          </Touchable>
        ))}
      </View>
      {caption}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', justifyContent: 'center'},
  star: {padding: 3},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
