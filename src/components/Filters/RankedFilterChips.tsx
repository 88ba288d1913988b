import {useTranslation} from 'react-i18next';
import {categoryStyles} from '../../theme';
import {
  getCityKey,
  getCityLabel,
  listCategories,
  listCities,
} from '../../utils/placeGroups';
import {ChipBar, openActionMenu, type MenuAction} from '../shared';
import type {FilterControlProps} from './FiltersChip';
import {ProChip} from './ProChip';

/** Ranked's choice of one city and one category. */
export function RankedFilterChips(props: FilterControlProps) {
  return (
    <ChipBar>
      <CityChip {...props} />
      <CategoryChip {...props} />
    </ChipBar>
  );
}

function CityChip({savedPlaces, filter, onChange}: FilterControlProps) {
  const {t} = useTranslation();
  const selectedCity = filter.cities?.at(0);

  function openCityMenu() {
    const cities = listCities(savedPlaces);
    openActionMenu({
      title: t('filters.city'),
      actions: [
        {
          label: t('filters.allCities'),
          icon: 'earth',
          isSelected: !selectedCity,
          onPress: () => onChange({...filter, cities: []}),
        },
        ...cities.map((city): MenuAction => ({
          label: getCityLabel(city, cities),
          icon: 'map-marker-outline',
          isSelected:
            selectedCity && getCityKey(selectedCity) === getCityKey(city),
          onPress: () => onChange({...filter, cities: [city]}),
        })),
      ],
    });
  }

  return (
    <ProChip
      feature="filters"
      label={selectedCity?.name ?? t('filters.city')}
      icon={selectedCity ? 'map-marker-outline' : 'chevron-down'}
      isSelected={!!selectedCity}
      onPress={openCityMenu}
    />
  );
}

function CategoryChip({savedPlaces, filter, onChange}: FilterControlProps) {
  const {t} = useTranslation();
  const selectedCategory = filter.categories?.at(0);

  function openCategoryMenu() {
    openActionMenu({
      title: t('filters.category'),
      actions: [
        {
          label: t('filters.allCategories'),
          icon: 'shape-outline',
          isSelected: !selectedCategory,
          onPress: () => onChange({...filter, categories: []}),
        },
        ...listCategories(savedPlaces).map(category => ({
          label: t(`categories.${category}`),
          icon: categoryStyles[category].icon,
          isSelected: category === selectedCategory,
          onPress: () => onChange({...filter, categories: [category]}),
        })),
      ],
    });
  }

  return (
    <ProChip
      feature="filters"
      label={
        selectedCategory
          ? t(`categories.${selectedCategory}`)
          : t('filters.category')
      }
      icon={
        selectedCategory
          ? categoryStyles[selectedCategory].icon
          : 'chevron-down'
      }
      isSelected={!!selectedCategory}
      onPress={openCategoryMenu}
    />
  );
}
