import Slider from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, tones, useTheme} from '../../theme';
import {AppText, getRatingTone, Touchable} from '../shared';

const MIN_RATING = 1;
const MAX_RATING = 10;
const RATINGS = Array.from(
  {length: MAX_RATING},
  (_, index) => index + MIN_RATING,
);

interface RatingSliderProps {
  value: number | null;
  onChange: (rating: number) => void;
  caption: ReactNode;
}

export function RatingSlider({value, onChange, caption}: RatingSliderProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const color =
    tones[value === null ? 'neutral' : getRatingTone(value)].foreground;

  return (
    <View>
      <AppText aria-hidden variant="score" color={color} align="center">
        {value ?? '–'}
      </AppText>
      {caption}
      <Slider
        accessibilityLabel={t('visits.rating')}
        minimumValue={MIN_RATING}
        maximumValue={MAX_RATING}
        step={1}
        tapToSeek
        value={value ?? MIN_RATING}
        onValueChange={onChange}
        // An unrated slider rests on MIN_RATING, where a touch changes no value.
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors[color]}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors[color]}
        thumbSize={28}
        style={styles.slider}
      />
      <View role="radiogroup" style={styles.ticks}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('visits.points', {rating})}
            aria-checked={rating === value}
            hitSlop={{bottom: 16}}
            onPress={() => onChange(rating)}
            style={styles.tick}>
            <AppText
              variant="label"
              color={rating === value ? color : 'textSecondary'}
              maxFontSizeMultiplier={1.4}>
              {rating}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
  ticks: {flexDirection: 'row', justifyContent: 'space-between'},
  tick: {width: 28, minHeight: 28, alignItems: 'center'},
});
