import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {useCitySearch} from '../../hooks/useCitySearch';
import {useUserPosition} from '../../hooks/useUserPosition';
import {spacing} from '../../theme';
import type {CityMatch, CityResponse} from '../../types/api';
import {formatDistance, getDistanceMeters} from '../../utils/distance';
import {
  AppText,
  Banner,
  joinDetails,
  ListRow,
  SearchField,
  Sheet,
  SkeletonList,
  useCloseSheet,
} from '../shared';
import {MAX_SEARCH_LENGTH} from './searchLimits';

interface CityPickerSheetProps {
  isLocationDenied: boolean;
  /** Null selects the user's own position. */
  onSelect(city: CityResponse | null): void;
}

export function CityPickerSheet({
  isLocationDenied,
  onSelect,
}: CityPickerSheetProps) {
  const {t} = useTranslation();
  const {links} = usePlatform();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');

  function selectCity(city: CityResponse | null): void {
    onSelect(city);
    closeSheet();
  }

  return (
    <Sheet title={t('search.cityPickerTitle')} isFullBleed>
      <SearchField
        autoFocus
        placeholder={t('search.cityPlaceholder')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <View style={styles.results}>
        {text.trim() === '' ? (
          <ListRow
            icon="crosshairs-gps"
            title={t('search.nearMe')}
            subtitle={isLocationDenied ? t('search.locationOff') : undefined}
            onPress={() => {
              selectCity(null);
              if (isLocationDenied) {
                void links.openSettings();
              }
            }}
          />
        ) : (
          <CityResults text={text} onSelect={selectCity} />
        )}
      </View>
    </Sheet>
  );
}

interface CityResultsProps {
  text: string;
  onSelect(city: CityResponse): void;
}

function hasDuplicateInRegion(city: CityMatch, cities: CityMatch[]): boolean {
  return cities.some(
    other =>
      other !== city &&
      other.name === city.name &&
      other.region === city.region,
  );
}

function CityResults({text, onSelect}: CityResultsProps) {
  const {t} = useTranslation();
  const {data: cities, error, refetch} = useCitySearch(text);
  const {position} = useUserPosition();

  if (cities === undefined) {
    return error ? (
      <Banner
        message={error.message}
        action={{label: t('common.retry'), onPress: () => refetch()}}
      />
    ) : (
      <SkeletonList variant="row" rowCount={3} />
    );
  }
  if (cities.length === 0) {
    return (
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('search.noCities', {text})}
      </AppText>
    );
  }
  return cities.map(city => (
    <ListRow
      key={`${city.name},${city.lat},${city.lng}`}
      icon="city-variant-outline"
      title={city.name}
      subtitle={joinDetails(
        city.region,
        hasDuplicateInRegion(city, cities)
          ? t('search.population', {count: city.population})
          : null,
      )}
      value={
        position ? formatDistance(getDistanceMeters(position, city)) : undefined
      }
      trailing={null}
      onPress={() => onSelect(city)}
    />
  ));
}

const styles = StyleSheet.create({
  field: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  // Keeps the sheet from resizing with each keystroke.
  results: {minHeight: 280},
  message: {padding: spacing.lg},
});
