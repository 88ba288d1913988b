import {useTranslation} from 'react-i18next';
import type {SavedPlace} from '../../types/models';
import {countRules, type PlaceFilter} from '../../utils/placeFilter';
import {openSheet} from '../shared';
import {FiltersSheet} from './FiltersSheet';
import {ProChip} from './ProChip';

export interface FilterControlProps {
  /** The places before `filter` is applied. */
  savedPlaces: readonly SavedPlace[];
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}

export function FiltersChip({
  savedPlaces,
  filter,
  onChange,
}: FilterControlProps) {
  const {t} = useTranslation();
  const ruleCount = countRules(filter);

  return (
    <ProChip
      feature="filters"
      label={
        ruleCount > 0
          ? t('filters.activeTitle', {count: ruleCount})
          : t('filters.title')
      }
      icon="tune-variant"
      isSelected={ruleCount > 0}
      onPress={() =>
        openSheet(
          <FiltersSheet
            savedPlaces={savedPlaces}
            initialFilter={filter}
            onChange={onChange}
          />,
        )
      }
    />
  );
}
