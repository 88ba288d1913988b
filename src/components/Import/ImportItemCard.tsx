import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';
import type {ImportItem} from '../../types/api';
import type {ReviewRow} from '../../utils/importSelection';
import {
  Button,
  ContextLine,
  Icon,
  joinDetails,
  openSheet,
  PlaceCard,
  Touchable,
} from '../shared';
import {PlaceChoiceSheet} from './PlaceChoiceSheet';
import type {ImportSelection} from './useImportSelection';

interface ImportItemCardProps {
  row: ReviewRow;
  selection: ImportSelection;
}

export function ImportItemCard({row, selection}: ImportItemCardProps) {
  const {t} = useTranslation();
  const {item, place} = row;
  const shownPlace = place ?? item;
  const isSelected = selection.isSelected(row);
  const hasOptions = item.group === 'matched' || item.group === 'needs_choice';

  function toggleRow() {
    (isSelected ? selection.deselectRows : selection.selectRows)([row]);
  }

  function openChoices() {
    openSheet(
      <PlaceChoiceSheet
        row={row}
        onChoose={choice => selection.choosePlace([row], choice)}
      />,
    );
  }

  return (
    <PlaceCard
      variant="compact"
      place={
        place === undefined
          ? {...item, category: item.candidates[0].category}
          : shownPlace
      }
      detail={
        place === undefined
          ? t('imports.row.candidates', {count: item.candidates.length})
          : joinDetails(shownPlace.address, shownPlace.city) ||
            t(
              shownPlace.lat === null
                ? 'imports.row.noPin'
                : 'imports.row.pinned',
            )
      }
      context={<ItemContext item={item} />}
      onPress={hasOptions ? openChoices : toggleRow}
      action={
        place === undefined ? (
          <Button
            label={t('imports.row.choose')}
            aria-label={t('imports.row.chooseNamed', {name: item.name})}
            variant="tinted"
            size="small"
            onPress={openChoices}
          />
        ) : (
          <Touchable
            role="checkbox"
            aria-label={t('imports.row.include', {name: shownPlace.name})}
            aria-checked={isSelected}
            style={styles.checkbox}
            onPress={toggleRow}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        )
      }
    />
  );
}

/** The first of the row's rating, note, tags and lists that is present. */
function ItemContext({item}: {item: ImportItem}) {
  const {t} = useTranslation();
  const note = item.note ?? item.visits.find(visit => visit.note)?.note;
  const ratedVisit = item.visits.find(visit => visit.rating !== null);
  if (ratedVisit?.rating_scale) {
    const rating = t(`imports.row.rating.${ratedVisit.rating_scale}`, {
      rating: ratedVisit.rating,
    });
    return <ContextLine icon="star" text={joinDetails(rating, note)} />;
  }
  if (note) {
    return <ContextLine icon="note-text-outline" text={note} />;
  }
  if (item.tag_names.length > 0) {
    return <ContextLine icon="tag-outline" text={item.tag_names.join(', ')} />;
  }
  return (
    item.list_names.length > 0 && (
      <ContextLine
        icon="format-list-bulleted"
        text={item.list_names.join(', ')}
      />
    )
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
