import { useIsAwaitingRefetch } from './invalidation';
import type { QueryState } from './usePagedQuery';
import { useScreenQuery, type ScreenQueryOptions } from './useScreenQuery';

/** An unpaged list. As in usePagedQuery, data is undefined while an empty result awaits a refetch. */
export function useListQuery<Data>({
  isEmpty,
  ...options
}: ScreenQueryOptions<Data> & { isEmpty: (data: Data) => boolean }): QueryState<Data> {
  const { data, error, fetchStatus, refetch } = useScreenQuery(options);
  const isUnknown = useIsAwaitingRefetch(options.queryKey) && data !== undefined && isEmpty(data);

  return { data: isUnknown ? undefined : data, error, fetchStatus, refetch };
}
