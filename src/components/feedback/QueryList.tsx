import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { describeError } from '../../api/describe-error.ts';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.ts';
import { CardList } from '../ui/CardList.tsx';
import { CardSkeleton } from './CardSkeleton.tsx';
import { ErrorPanel } from './ErrorPanel.tsx';
import { Notice } from './Notice.tsx';
import { StaleNotice } from './StaleNotice.tsx';

const SKELETON_ITEM_COUNT = 4;

interface Props<Item> {
  query: UseQueryResult | UseInfiniteQueryResult;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** The height of a typical item, for the loading state. */
  itemHeight: number;
  empty: ReactElement;
  header?: ReactNode;
  /** Replaces the refetch of `query` when the rider pulls the list down. */
  onRefresh?: () => Promise<unknown>;
}

/** A list with every state of its query, pull to refresh, and further pages on scrolling. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  itemHeight,
  empty,
  header,
  onRefresh,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { data, error, dataUpdatedAt, refetch } = query;
  const refresh = onRefresh ?? refetch;
  const refreshProps = usePullToRefresh(refresh);
  const paging = 'fetchNextPage' in query ? query : undefined;
  const isStale = data !== undefined && error && !paging?.isFetchNextPageError;

  function renderFooter(): ReactElement | null {
    if (paging?.isFetchingNextPage) return <CardSkeleton heights={[itemHeight]} />;
    if (query.isPending)
      return <CardSkeleton heights={Array(SKELETON_ITEM_COUNT).fill(itemHeight)} />;
    if (!error || isStale) return items.length === 0 ? empty : null;
    if (items.length === 0) return <ErrorPanel error={error} onRetry={refresh} />;

    const onPress = paging?.isFetchNextPageError ? paging.fetchNextPage : refresh;
    return (
      <Notice
        icon="alert-circle-outline"
        tone="warning"
        message={describeError(error)}
        action={{ label: t('actions.retry'), onPress }}
      />
    );
  }

  return (
    <CardList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetching && !error) void paging.fetchNextPage();
      }}
      ListHeaderComponent={
        isStale || header ? (
          <>
            {isStale && <StaleNotice updatedAt={dataUpdatedAt} onRetry={refresh} />}
            {header}
          </>
        ) : null
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
