import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, RefreshControl, StyleSheet} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListDragEndEvent,
} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';
import {usePlatform} from '../../context/PlatformProvider';
import {useListWrites} from '../../hooks/useListWrites';
import {FLOATING_BUTTON_CLEARANCE, MIN_TOUCH_SIZE, spacing} from '../../theme';
import type {ListItem, PlaceList} from '../../types/lists';
import {getPredecessorIds} from '../../utils/lists';
import {showSaveFailure, showToast} from '../shared';
import {useRefreshProps} from '../shared/useRefreshProps';
import {ListItemRow} from './ListItemRow';

const HANDLE_COLUMN_WIDTH = spacing.gutter + MIN_TOUCH_SIZE + spacing.xs;

interface ReorderableItemsProps {
  list: PlaceList;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ReorderableItems({
  list,
  header,
  onRefresh,
}: ReorderableItemsProps) {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const {moveItem, removeItem, restoreItem} = useListWrites();
  // Shown from the start of a drag until its move is stored, so that another
  // member's change cannot shift the rows under the finger.
  const [draftItems, setDraftItems] = useState<ListItem[] | null>(null);
  const items = draftItems ?? list.items;
  const refreshProps = useRefreshProps(onRefresh);

  // Only the column of handles pans. The rest scrolls, refreshes and swipes back.
  // The library needs a builder gesture, although its prop has the type of a hook gesture.
  const panGesture = useMemo(
    () =>
      Gesture.Pan().hitSlop({
        right: 0,
        width: HANDLE_COLUMN_WIDTH,
      }) as unknown as PanGesture,
    [],
  );

  const freezeRows = useCallback(() => {
    haptics.trigger('impact');
    setDraftItems(list.items);
  }, [haptics, list.items]);

  const startDrag = useCallback(() => {
    'worklet';
    scheduleOnRN(freezeRows);
  }, [freezeRows]);

  const endDrag = useCallback(({from, to}: ReorderableListDragEndEvent) => {
    'worklet';
    if (from === to) {
      scheduleOnRN(setDraftItems, null);
    }
  }, []);

  async function moveRow(from: number, to: number) {
    const {place} = items[from];
    const reordered = reorderItems(items, from, to);
    setDraftItems(reordered);
    await moveItem(list, place, getPredecessorIds(reordered, to)).catch(
      showSaveFailure,
    );
    setDraftItems(null);
    AccessibilityInfo.announceForAccessibility(
      t('lists.item.moved', {
        name: place.name,
        position: to + 1,
        count: items.length,
      }),
    );
  }

  async function removeRow(index: number) {
    const {place} = items[index];
    await removeItem(list, place);
    showToast({
      message: t('lists.item.removed', {name: place.name}),
      action: {
        label: t('common.undo'),
        onPress: () =>
          restoreItem(list, place, getPredecessorIds(items, index)).catch(
            showSaveFailure,
          ),
      },
    });
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={({place}) => place.id}
      renderItem={({item, index}) => (
        <ListItemRow
          list={list}
          item={item}
          onMoveUp={index > 0 ? () => moveRow(index, index - 1) : undefined}
          onMoveDown={
            index < items.length - 1
              ? () => moveRow(index, index + 1)
              : undefined
          }
          onRemove={() => removeRow(index).catch(showSaveFailure)}
        />
      )}
      onReorder={({from, to}) => moveRow(from, to)}
      onDragStart={startDrag}
      onDragEnd={endDrag}
      panGesture={panGesture}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl {...refreshProps} enabled={draftItems === null} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
