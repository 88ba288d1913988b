import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing, useTheme} from '../../theme';
import {AppText} from '../shared';

/** `unsetValue` is the end of the track that stands for no limit. */
const RANGES = {
  minRating: {minimumValue: 0, maximumValue: 10, unsetValue: 0},
  maxRating: {minimumValue: 1, maximumValue: 11, unsetValue: 11},
};

interface RatingLimitSliderProps {
  limit: keyof typeof RANGES;
  value: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingLimitSlider({
  limit,
  value,
  onChange,
}: RatingLimitSliderProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {unsetValue, ...range} = RANGES[limit];
  const valueText = value === null ? t('filters.any') : String(value);
  // The colored part of the track covers the ratings that pass.
  const passingColor = value === null ? colors.track : colors.primary;

  return (
    <View style={styles.row}>
      <AppText aria-hidden style={styles.label}>
        {t(`filters.${limit}`)}
      </AppText>
      <Slider
        accessibilityLabel={t(`filters.${limit}Label`)}
        aria-valuetext={valueText}
        {...range}
        step={1}
        tapToSeek
        value={value ?? unsetValue}
        onValueChange={rating =>
          onChange(rating === unsetValue ? null : rating)
        }
        minimumTrackTintColor={
          limit === 'maxRating' ? passingColor : colors.track
        }
        maximumTrackTintColor={
          limit === 'minRating' ? passingColor : colors.track
        }
        thumbTintColor={colors.primary}
        thumbSize={24}
        style={styles.slider}
      />
      <AppText
        aria-hidden
        variant="bodyStrong"
        color={value === null ? 'textSecondary' : 'primary'}
        align="right"
        style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {minWidth: 60},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
  value: {minWidth: 32},
});
