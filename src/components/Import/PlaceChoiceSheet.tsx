import {useTranslation} from 'react-i18next';
import type {Place} from '../../types/models';
import type {ReviewRow} from '../../utils/importSelection';
import {
  CategoryTile,
  Icon,
  IconTile,
  joinDetails,
  ListRow,
  Sheet,
  useCloseSheet,
} from '../shared';

const TILE_SIZE = 42;

interface PlaceChoiceSheetProps {
  row: ReviewRow;
  /** Null keeps the row as the user's own place. */
  onChoose: (place: Place | null) => void;
}

export function PlaceChoiceSheet({row, onChoose}: PlaceChoiceSheetProps) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const {item} = row;
  const places = item.place
    ? [item.place, ...item.candidates]
    : item.candidates;

  function getOptionProps(option: Place | null) {
    const isSelected = option
      ? option.id === row.place?.id
      : row.place === null;
    return {
      isSelected,
      trailing: isSelected ? <Icon name="check" color="primary" /> : null,
      onPress() {
        onChoose(option);
        closeSheet();
      },
    };
  }

  return (
    <Sheet
      isFullBleed
      title={t('imports.choice.title')}
      subtitle={joinDetails(item.name, item.address || item.city)}>
      {places.map(place => (
        <ListRow
          key={place.id}
          title={place.name}
          subtitle={
            joinDetails(place.address, place.city) ||
            t(`categories.${place.category}`)
          }
          leading={<CategoryTile category={place.category} size={TILE_SIZE} />}
          {...getOptionProps(place)}
        />
      ))}
      <ListRow
        title={t('imports.choice.own')}
        subtitle={t('imports.choice.ownHint')}
        leading={<IconTile icon="map-marker-plus-outline" size={TILE_SIZE} />}
        hasDivider={false}
        {...getOptionProps(null)}
      />
    </Sheet>
  );
}
