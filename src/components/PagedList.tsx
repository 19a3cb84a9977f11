import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { CARD_GAP } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { Spinner } from './Spinner';
import { useReportListItems } from './SplitView';

const COLUMN_CLASS = 'w-full max-w-content gap-3 self-center px-4';
const ROW_CLASS = `${COLUMN_CLASS} pb-3`;

// A new first row must come into view, instead of the list holding its position below it.
const SCROLL_ANCHORING = { disabled: true };

// By default, FlashList fills the screen two rows at a time, with a commit and a layout for each.
const FIRST_DRAW_PROPS = { initialDrawBatchSize: 10 };

interface PagedListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement | null;
  getKey(item: Item): string;
  getItemType?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?(): unknown;
  onEndReached?(): void;
  /** Delays `onEndReached` while true, because a query drops a page request during a fetch. */
  isFetching?: boolean;
  isLoadingMore?: boolean;
  /** Keeps a focused field in a row above the keyboard. */
  hasInputs?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isFetching = false,
  isLoadingMore = false,
  hasInputs = false,
  ref,
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  useReportListItems(items.length > 0);
  // FlashList reports its end only once, so the report is kept until it can be acted on.
  const [isEndReached, setIsEndReached] = useState(false);

  useEffect(() => {
    if (isEndReached && !isFetching) {
      setIsEndReached(false);
      onEndReached?.();
    }
  }, [isEndReached, isFetching, onEndReached]);

  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View className={ROW_CLASS}>{renderItem(item, index)}</View>}
      renderScrollComponent={hasInputs ? FormScrollView : undefined}
      ListHeaderComponent={
        <View className={COLUMN_CLASS}>
          {header}
          {/* Adds the gap below the header only when the header renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <View className={ROW_CLASS}>
          {isLoadingMore && <Spinner label="Loading more" />}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={onEndReached && (() => setIsEndReached(true))}
      overrideProps={FIRST_DRAW_PROPS}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={hasInputs ? 'none' : 'on-drag'}
      contentContainerStyle={{
        // Growing centers the empty state.
        flexGrow: items.length === 0 ? 1 : 0,
        paddingTop: CARD_GAP,
        paddingBottom: bottomInset,
      }}
    />
  );
}
