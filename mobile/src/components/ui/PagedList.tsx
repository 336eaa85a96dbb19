import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View, type CellRendererProps } from 'react-native';
import type { PagedQuery } from '../../queries/core/usePagedQuery';
import { colors, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { QueryFallback } from './QueryBoundary';
import { CardListSkeleton } from './Skeleton';
import { useEndReachedHandler } from './useEndReachedHandler';
import { useRefreshControl } from './useRefreshControl';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** An item is rendered again only when it or this function changes, so keep the function's identity. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  columnCount?: number;
  /** Wraps each row, and can add content after it. */
  RowComponent?: ComponentType<CellRendererProps<Item>>;
  /** Lower it for rows with large images: every rendered row costs mobile data. */
  initialRowCount?: number;
  /** Runs on a pull or a retry, beside the list's own refetch. */
  onRefresh?: () => Promise<unknown>;
}

interface ListItemProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactElement;
}

// memo drops the type parameter.
const ListItem = memo(function ListItem({ item, renderItem }: ListItemProps<unknown>): ReactElement {
  return renderItem(item);
}) as <Item>(props: ListItemProps<Item>) => ReactElement;

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();

  if (!query.hasNextPage || query.fetchStatus === 'paused') {
    return null;
  }
  return query.fetchStatus === 'fetching' ? (
    <ActivityIndicator color={colors.primary} style={styles.spinner} />
  ) : (
    <Button variant="text" label={t('common.showMore')} requiresConnection onPress={query.loadNextPage} />
  );
}

/** A list with its four states, pull to refresh and infinite loading. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const {
    query,
    renderItem,
    emptyState,
    header,
    skeleton = <CardListSkeleton />,
    columnCount = 1,
    initialRowCount,
    onRefresh,
    RowComponent,
  } = props;
  const listRef = useRef<FlatList<Item>>(null);
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), onRefresh?.()]);
  const refreshControl = useRefreshControl(refetch);
  const handleEndReached = useEndReachedHandler(query);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => {
        const listItem = <ListItem item={item} renderItem={renderItem} />;
        return columnCount > 1 ? listItem : <View style={styles.row}>{listItem}</View>;
      }}
      CellRendererComponent={RowComponent}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? [styles.row, styles.columns] : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryFallback query={{ ...query, refetch }} skeleton={skeleton} />
        ) : (
          emptyState
        )
      }
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={initialRowCount}
      windowSize={3}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  // FlatList estimates offsets from row heights, which exclude a container's gap, and would miss a long list's end.
  row: { paddingBottom: spacing.md },
  columns: { gap: spacing.md },
  spinner: { padding: spacing.lg },
});
