import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useBottomPadding } from '@/app/hooks/ui/useBottomPadding';
import type { PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useRefreshControl } from '@/app/hooks/ui/useRefreshControl';
import { spacing, useColors } from '@/app/styles';
import { Button } from './Button';
import { Column } from './Layout';
import { QueryState, type QueryStateProps } from './QueryState';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface PagedListProps<Item>
  extends
    Pick<
      FlatListProps<Item>,
      'renderItem' | 'maintainVisibleContentPosition' | 'onContentSizeChange' | 'onScroll'
    >,
    Pick<QueryStateProps, 'skeleton' | 'offlineMessage'> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery<Item>;
  emptyState: StateMessageProps;
  header?: ReactNode;
  /** The rows join into one card. */
  isGapless?: boolean;
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const colors = useColors();
  if (!query.hasNextPage) return null;
  return (
    <Column align="center" padding="lg">
      {query.hasNextPageFailed ? (
        <Button
          label="Couldn’t load more. Retry"
          variant="outline"
          size="small"
          onPress={query.loadNextPage}
        />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.accentText} />
      )}
    </Column>
  );
}

/** A virtualized list with pull to refresh, paging, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  header,
  isGapless,
  skeleton = {},
  offlineMessage,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlatList
      data={query.items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        query.isLoaded ? (
          <StateMessage {...emptyState} />
        ) : (
          <QueryState query={query} skeleton={skeleton} offlineMessage={offlineMessage} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ItemSeparatorComponent={isGapless ? null : ItemGap}
      onEndReached={query.hasNextPageFailed ? null : query.loadNextPage}
      initialNumToRender={8}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        query.isPlaceholder && styles.placeholder,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { marginBottom: spacing.md },
  placeholder: { opacity: 0.45 },
  itemGap: { height: spacing.md },
});
