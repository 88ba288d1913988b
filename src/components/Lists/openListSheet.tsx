import {useEffect, type ComponentType} from 'react';
import {useEditableList} from '../../hooks/useLists';
import type {PlaceList} from '../../types/lists';
import {openSheet, useCloseSheet} from '../shared';

type ListSheet = ComponentType<{list: PlaceList}>;

/** Opens `sheet` with the live list, and closes it if the user loses access to that list. */
export function openListSheet(listId: string, sheet: ListSheet): void {
  openSheet(<ListSheetHost listId={listId} sheet={sheet} />);
}

function ListSheetHost({
  listId,
  sheet: Content,
}: {
  listId: string;
  sheet: ListSheet;
}) {
  const list = useEditableList(listId);
  const closeSheet = useCloseSheet();
  const isAvailable = list !== undefined;

  useEffect(() => {
    if (!isAvailable) {
      closeSheet();
    }
  }, [isAvailable, closeSheet]);

  return isAvailable && <Content list={list} />;
}
