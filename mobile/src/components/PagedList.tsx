import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useGameData } from '../hooks/useGameData';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Button } from './Button';
import { DataBanners } from './DataBanners';
import { ErrorCard } from './ErrorCard';
import { LoadingCards } from './LoadingCards';
import { PAGE_CONTENT_STYLE } from './ScrollPage';

interface PagedListProps<Row> extends Pick<FlatListProps<Row>, 'data' | 'renderItem' | 'testID'> {
  query: UseInfiniteQueryResult<{ isFallback: boolean }>;
  /** Says what could not be loaded. */
  errorTitle: string;
  emptyCard: ReactElement;
  header?: ReactNode;
}

/** A list of cards, below a filter bar, that fetches the next page of `query` near its end. */
export function PagedList<Row>({
  query,
  errorTitle,
  emptyCard,
  header,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { refreshGames } = useGameData();
  const refreshProps = usePullToRefresh(() => Promise.all([refreshGames(), query.refetch()]));

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderEmptyState(): ReactElement {
    if (query.data) return emptyCard;
    return query.isError ? (
      <ErrorCard title={errorTitle} onRetry={query.refetch} />
    ) : (
      <LoadingCards />
    );
  }

  function renderFooter(): ReactElement | null {
    if (!query.hasNextPage) return null;
    if (query.isFetchingNextPage) return <LoadingCards cardCount={1} />;
    if (query.isFetchNextPageError) return <ErrorCard title={errorTitle} onRetry={fetchNextPage} />;
    return (
      <Button variant="secondary" label={translate('common.showMore')} onPress={fetchNextPage} />
    );
  }

  return (
    <FlatList
      {...listProps}
      {...refreshProps}
      contentContainerStyle={[PAGE_CONTENT_STYLE, { paddingTop: 0 }]}
      // The error card changes the list's height, which would report the end again and loop.
      onEndReached={query.isFetchNextPageError ? undefined : fetchNextPage}
      ListHeaderComponent={
        <Box gap="s">
          {query.data && <DataBanners hasFailed={query.data.isFallback} />}
          {header}
        </Box>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
    />
  );
}
