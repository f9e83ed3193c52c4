import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTENT_PADDING } from '@/theme/layout';

export interface ItemListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Separates rows with different layouts, such as section titles, for recycling. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** Takes `loadMore` of `usePageLimit`. */
  onEndReached?: (itemCount: number) => void;
}

/** The virtualized body of a list screen. */
export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  header,
  footer,
  empty,
  onEndReached,
}: ItemListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View className="pb-2.5">{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={() => onEndReached?.(items.length)}
      contentContainerStyle={CONTENT_PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // With this on, a record added at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
