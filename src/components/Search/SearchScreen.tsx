import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSearchArea, type SearchArea} from '../../hooks/useSearchArea';
import {categoryStyles} from '../../theme';
import type {CityResponse} from '../../types/api';
import type {Category} from '../../types/models';
import {
  Chip,
  ChipBar,
  openSheet,
  Screen,
  SearchField,
  StackHeader,
} from '../shared';
import {CityPickerSheet} from './CityPickerSheet';
import {NearbySuggestions} from './NearbySuggestions';
import {MAX_SEARCH_LENGTH} from './searchLimits';
import {SearchResults} from './SearchResults';

const SUGGESTED_CATEGORIES: Category[] = [
  'cafe',
  'bar',
  'pizza',
  'sushi',
  'bakery',
  'burger',
];

function useAreaLabel({cityName, isNearUser}: SearchArea): string {
  const {t} = useTranslation();
  if (cityName) {
    return t('search.nearCity', {city: cityName});
  }
  return isNearUser ? t('search.nearMe') : t('search.chooseCity');
}

export function SearchScreen({
  route,
}: StaticScreenProps<{text: string} | undefined>) {
  const {t} = useTranslation();
  const [text, setText] = useState(route.params?.text ?? '');
  const [chosenCity, setChosenCity] = useState<CityResponse | null>(null);
  const area = useSearchArea(chosenCity);
  const areaLabel = useAreaLabel(area);
  const searchText = text.trim();

  function openCityPicker(): void {
    openSheet(
      <CityPickerSheet
        isLocationDenied={area.locationStatus === 'denied'}
        onSelect={setChosenCity}
      />,
    );
  }

  return (
    <Screen>
      <StackHeader hasDivider={false}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </StackHeader>
      <ChipBar>
        <Chip
          label={areaLabel}
          icon="map-marker-outline"
          isSelected={area.origin !== null}
          accessibilityHint={t('search.chooseCity')}
          onPress={openCityPicker}
        />
        {searchText === '' &&
          !area.isUncovered &&
          SUGGESTED_CATEGORIES.map(category => (
            <Chip
              key={category}
              label={t(`categories.${category}`)}
              icon={categoryStyles[category].icon}
              onPress={() => setText(t(`categories.${category}`))}
            />
          ))}
      </ChipBar>
      {searchText === '' ? (
        <NearbySuggestions area={area} onChooseCity={openCityPicker} />
      ) : (
        <SearchResults text={searchText} area={area} />
      )}
    </Screen>
  );
}
