import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSearchArea} from '../../hooks/useSearchArea';
import {categoryStyles, spacing} from '../../theme';
import type {CityResponse} from '../../types/api';
import type {Category} from '../../types/models';
import {Chip, ChipBar, Screen, SearchField, StackHeader} from '../shared';
import {AreaChip, openCityPicker} from './AreaChip';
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

export function SearchScreen({
  route,
}: StaticScreenProps<{text: string} | undefined>) {
  const {t} = useTranslation();
  const [text, setText] = useState(route.params?.text ?? '');
  const [chosenCity, setChosenCity] = useState<CityResponse | null>(null);
  const area = useSearchArea(chosenCity);
  const areaChipProps = {area, onCityChange: setChosenCity};
  const searchText = text.trim();

  return (
    <Screen isKeyboardAvoiding>
      <View style={styles.header}>
        <StackHeader hasDivider={false}>
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </StackHeader>
      </View>
      <ChipBar>
        <AreaChip {...areaChipProps} />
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
        <NearbySuggestions
          area={area}
          onChooseCity={() => openCityPicker(areaChipProps)}
        />
      ) : (
        <SearchResults text={searchText} area={area} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingTop: spacing.sm}});
