import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {useCurrentUser} from '../../hooks/useAuth';
import {getItemEntityId} from '../../sync/lists/itemOperations';
import {MIN_TOUCH_SIZE, spacing} from '../../theme';
import type {ListItem, PlaceList} from '../../types/lists';
import {getFirstName} from '../../utils/friends';
import {getActiveUsers} from '../../utils/lists';
import {
  ContextLine,
  Icon,
  IconButton,
  openActionMenu,
  PlaceCard,
  type MenuAction,
} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {useOpenPlace} from '../../hooks/useOpenPlace';

function describeAuthor(
  list: PlaceList,
  item: ListItem,
  userId: string,
  t: TFunction,
): string {
  if (item.added_by === userId) {
    return t('lists.item.addedByYou');
  }
  const author = getActiveUsers(list).find(({id}) => id === item.added_by);
  return author
    ? t('lists.item.addedBy', {name: getFirstName(author)})
    : t('lists.item.addedByFormerMember');
}

interface ListItemRowProps {
  list: PlaceList;
  item: ListItem;
  /** Undefined for the first row. */
  onMoveUp?: () => void;
  /** Undefined for the last row. */
  onMoveDown?: () => void;
  onRemove: () => void;
}

/** A member's view of an item. Screen readers get the menu's actions on the row itself. */
export function ListItemRow({
  list,
  item,
  onMoveUp,
  onMoveDown,
  onRemove,
}: ListItemRowProps) {
  const {t} = useTranslation();
  const userId = useCurrentUser().id;
  const openPlace = useOpenPlace();
  const startDrag = useReorderableDrag();
  const {place} = item;

  const actions: MenuAction[] = [];
  if (onMoveUp) {
    actions.push({
      label: t('lists.item.moveUp'),
      icon: 'arrow-up',
      onPress: onMoveUp,
    });
  }
  if (onMoveDown) {
    actions.push({
      label: t('lists.item.moveDown'),
      icon: 'arrow-down',
      onPress: onMoveDown,
    });
  }
  actions.push({
    label: t('lists.item.remove'),
    icon: 'playlist-remove',
    isDestructive: true,
    onPress: onRemove,
  });

  return (
    <View style={styles.row}>
      <PlaceCard
        place={place}
        context={
          <SyncMarker entityId={getItemEntityId(list.id, place.id)}>
            <ContextLine
              icon="account-outline"
              text={describeAuthor(list, item, userId, t)}
            />
          </SyncMarker>
        }
        action={
          <View style={styles.controls}>
            <IconButton
              icon="dots-vertical"
              label={t('lists.item.options', {name: place.name})}
              variant="plain"
              color="textSecondary"
              onPress={() => openActionMenu({title: place.name, actions})}
            />
            <Pressable
              aria-hidden
              testID="drag-handle"
              onPressIn={startDrag}
              style={styles.handle}>
              <Icon name="drag-horizontal-variant" color="textSecondary" />
            </Pressable>
          </View>
        }
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => openPlace(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: spacing.sm},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
