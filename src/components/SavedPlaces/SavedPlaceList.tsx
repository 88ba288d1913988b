import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import type {Position} from '../../platform';
import {spacing} from '../../theme';
import type {CityReference} from '../../types/filters';
import type {SavedPlace} from '../../types/models';
import {
  getCityKey,
  getCityLabel,
  groupByCity,
  type PlaceGroup,
} from '../../utils/placeGroups';
import type {SortOrder} from '../../utils/sorting';
import {ItemList, joinDetails, SectionLabel} from '../shared';
import {SavedPlaceRow} from './SavedPlaceRow';

/** A place, or the heading of a city's places. */
type Row = SavedPlace | PlaceGroup<CityReference>;

interface SavedPlaceListProps {
  savedPlaces: SavedPlace[];
  /** The order that `savedPlaces` is in. */
  order: SortOrder;
  position: Position | null;
  isGroupedByCity: boolean;
  hasFloatingButton?: boolean;
}

export function SavedPlaceList({
  savedPlaces,
  order,
  position,
  isGroupedByCity,
  hasFloatingButton,
}: SavedPlaceListProps) {
  const {t} = useTranslation();
  const {refresh} = useSavedPlaces();
  const {rows, cities} = useMemo(() => {
    if (!isGroupedByCity) {
      return {rows: savedPlaces, cities: []};
    }
    const groupOrder = order === 'distance' ? 'firstPlace' : 'largestFirst';
    const groups = groupByCity(savedPlaces, groupOrder);
    return {
      rows: groups.flatMap((group): Row[] => [group, ...group.savedPlaces]),
      cities: groups.map(group => group.value),
    };
  }, [savedPlaces, order, isGroupedByCity]);

  function renderRow({item: row}: {item: Row}) {
    if ('place' in row) {
      return <SavedPlaceRow savedPlace={row} position={position} />;
    }
    const cityLabel = row.value.name
      ? getCityLabel(row.value, cities)
      : t('filters.noCity');
    return (
      <SectionLabel
        label={joinDetails(cityLabel, row.savedPlaces.length.toLocaleString())}
        style={styles.heading}
      />
    );
  }

  return (
    <ItemList<Row>
      // A new order or grouping starts at the top.
      key={`${order}-${isGroupedByCity}`}
      data={rows}
      keyExtractor={row =>
        'place' in row ? row.place.id : `city-${getCityKey(row.value)}`
      }
      getItemType={row => ('place' in row ? 'place' : 'city')}
      renderItem={renderRow}
      hasFloatingButton={hasFloatingButton}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({heading: {paddingTop: spacing.sm}});
