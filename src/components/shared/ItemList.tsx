import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE, spacing} from '../../theme';
import {useRefreshProps} from './useRefreshProps';

interface ItemListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Removes the gutter and gaps, for full-width rows. */
  isFullBleed?: boolean;
  hasFloatingButton?: boolean;
}

/** A FlashList with the app's spacing, keyboard handling and pull to refresh. */
export function ItemList<Item>({
  onRefresh,
  isFullBleed,
  hasFloatingButton,
  ...listProps
}: ItemListProps<Item>) {
  const refreshProps = useRefreshProps(onRefresh);

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring to the first visible row would hide rows inserted above it.
      maintainVisibleContentPosition={{disabled: true}}
      ItemSeparatorComponent={isFullBleed ? undefined : CardSeparator}
      contentContainerStyle={{
        paddingHorizontal: isFullBleed ? 0 : spacing.gutter,
        paddingBottom: hasFloatingButton
          ? FLOATING_BUTTON_CLEARANCE
          : spacing.gutter,
      }}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      {...listProps}
    />
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({separator: {height: spacing.sm}});
