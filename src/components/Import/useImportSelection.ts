import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveLimit} from '../../hooks/useProAccess';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {openPaywall} from '../../navigation/paywall';
import type {ImportItem} from '../../types/api';
import type {Place} from '../../types/models';
import {
  collectNewSaveKeys,
  createReviewRows,
  extendSelection,
  listSelectedRows,
  type PlaceChoices,
  type ReviewRow,
} from '../../utils/importSelection';
import {showToast} from '../shared';

export type ImportSelection = ReturnType<typeof useImportSelection>;

/** Which rows will be saved, and as which places. A free user's selection stays within the limit. */
export function useImportSelection(items: ImportItem[]) {
  const {t} = useTranslation();
  const {savedPlaces} = useSavedPlaces();
  const {limit, savedCount} = useSaveLimit();
  const capacity = limit === null ? Infinity : Math.max(0, limit - savedCount);
  const [choices, setChoices] = useState<PlaceChoices>(new Map());
  // Null until the user changes it: every row that fits is selected.
  const [manualSelection, setManualSelection] =
    useState<ReadonlySet<number> | null>(null);

  const savedPlaceIds = useMemo(
    () => new Set(savedPlaces.map(({place}) => place.id)),
    [savedPlaces],
  );
  const rows = useMemo(
    () => createReviewRows(items, choices, savedPlaceIds),
    [items, choices, savedPlaceIds],
  );
  const selection = manualSelection ?? extendSelection([], rows, capacity);
  const selectedRows = listSelectedRows(rows, selection);

  function requestUpgrade() {
    openPaywall(undefined, () => setManualSelection(null));
  }

  function selectRows(additions: ReviewRow[]) {
    const indexes = new Set(additions.map(row => row.item.index));
    const otherRows = selectedRows.filter(row => !indexes.has(row.item.index));
    const extendedSelection = extendSelection(otherRows, additions, capacity);
    setManualSelection(extendedSelection);
    const isRefused = (row: ReviewRow) =>
      row.place !== undefined && !extendedSelection.has(row.item.index);
    if (additions.some(isRefused)) {
      showToast({
        message: t('imports.limit.full', {limit}),
        action: {label: t('imports.limit.upgrade'), onPress: requestUpgrade},
      });
    }
  }

  function deselectRows(removals: ReviewRow[]) {
    const remainingSelection = new Set(selection);
    removals.forEach(row => remainingSelection.delete(row.item.index));
    setManualSelection(remainingSelection);
  }

  function choosePlace(targets: ReviewRow[], place: Place | null) {
    const nextChoices = new Map(choices);
    targets.forEach(row => nextChoices.set(row.item.index, place));
    setChoices(nextChoices);
    const targetItems = targets.map(row => row.item);
    selectRows(createReviewRows(targetItems, nextChoices, savedPlaceIds));
  }

  return {
    rows,
    selectedRows,
    isSelected: (row: ReviewRow) => selection.has(row.item.index),
    newSaveCount: collectNewSaveKeys(selectedRows).size,
    capacity,
    isOverCapacity: collectNewSaveKeys(rows).size > capacity,
    selectRows,
    deselectRows,
    choosePlace,
    requestUpgrade,
  };
}
