import { useEffect, useEffectEvent, useState } from 'react';
import type { PagedQuery } from '../../queries/core/usePagedQuery';

/**
 * FlatList calls onEndReached once per content length, so a call that arrives during another fetch,
 * or that loads an empty page, would be the last. This handler keeps loading until the list has grown.
 */
export function useEndReachedHandler(query: PagedQuery<unknown>): () => void {
  const { data: items, hasNextPage, fetchStatus, error } = query;
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const shouldLoad =
    items?.length === itemCountAtEnd && hasNextPage && fetchStatus === 'idle' && error === null;
  const loadNextPage = useEffectEvent(query.loadNextPage);

  useEffect(() => {
    if (shouldLoad) {
      loadNextPage();
    }
  }, [shouldLoad, items]);

  return () => setItemCountAtEnd(items?.length ?? null);
}
