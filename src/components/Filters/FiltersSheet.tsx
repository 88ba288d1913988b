import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFilteredPlaces} from '../../hooks/useFilteredPlaces';
import {spacing} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {countRules, type PlaceFilter} from '../../utils/placeFilter';
import {Button, SectionLabel, Sheet, useCloseSheet} from '../shared';
import {PlaceRuleFields} from './PlaceRuleFields';
import {RatingLimitSlider} from './RatingLimitSlider';
import {VisitedWithinField} from './VisitedWithinField';

interface FiltersSheetProps {
  savedPlaces: readonly SavedPlace[];
  initialFilter: PlaceFilter;
  /** Called on every change, so dismissing the sheet keeps the filter. */
  onChange: (filter: PlaceFilter) => void;
}

export function FiltersSheet({
  savedPlaces,
  initialFilter,
  onChange,
}: FiltersSheetProps) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState(initialFilter);
  const matchCount = useFilteredPlaces(savedPlaces, filter).length;
  const {min_rating: minRating = null, max_rating: maxRating = null} = filter;

  function replaceFilter(nextFilter: PlaceFilter) {
    setFilter(nextFilter);
    onChange(nextFilter);
  }

  const changeFilter = (changes: PlaceFilter) =>
    replaceFilter({...filter, ...changes});

  return (
    <Sheet
      title={t('filters.title')}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('common.clear')}
            variant="secondary"
            disabled={countRules(filter) === 0}
            onPress={() => replaceFilter({})}
          />
          <Button
            label={t('filters.apply', {count: matchCount})}
            aria-live="polite"
            onPress={closeSheet}
            style={styles.apply}
          />
        </View>
      }>
      <PlaceRuleFields
        savedPlaces={savedPlaces}
        rules={filter}
        onChange={changeFilter}
      />
      <View>
        <SectionLabel label={t('filters.rating')} />
        {/* Each limit clamps the other, so the range is never inverted. */}
        <RatingLimitSlider
          limit="minRating"
          value={minRating}
          onChange={rating =>
            changeFilter({
              min_rating: rating,
              max_rating: maxRating && Math.max(maxRating, rating ?? maxRating),
            })
          }
        />
        <RatingLimitSlider
          limit="maxRating"
          value={maxRating}
          onChange={rating =>
            changeFilter({
              min_rating: minRating && Math.min(minRating, rating ?? minRating),
              max_rating: rating,
            })
          }
        />
      </View>
      <VisitedWithinField
        value={filter.visited_within_days ?? null}
        onChange={dayCount => changeFilter({visited_within_days: dayCount})}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  apply: {flexGrow: 1, flexShrink: 1},
});
