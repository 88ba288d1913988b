import {useTranslation} from 'react-i18next';
import type {SearchArea} from '../../hooks/useSearchArea';
import type {CityResponse} from '../../types/api';
import {Chip, openSheet} from '../shared';
import {CityPickerSheet} from './CityPickerSheet';

export interface AreaChipProps {
  area: SearchArea;
  onCityChange(city: CityResponse | null): void;
}

export function openCityPicker({area, onCityChange}: AreaChipProps): void {
  openSheet(
    <CityPickerSheet
      isLocationDenied={area.locationStatus === 'denied'}
      onSelect={onCityChange}
    />,
  );
}

/** "Near Helsinki", which opens the city picker. */
export function AreaChip(props: AreaChipProps) {
  const {t} = useTranslation();
  const {cityName, isNearUser, origin} = props.area;
  const unnamedLabel = isNearUser ? t('search.nearMe') : t('search.chooseCity');

  return (
    <Chip
      label={cityName ? t('search.nearCity', {city: cityName}) : unnamedLabel}
      icon="map-marker-outline"
      isSelected={origin !== null}
      accessibilityHint={t('search.chooseCity')}
      onPress={() => openCityPicker(props)}
    />
  );
}
