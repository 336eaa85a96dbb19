import { Box, Button, Card, Stack } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  FilterLiveForm,
  InfiniteListBase,
  InfinitePagination,
  useListContext,
  type InfiniteListBaseProps,
} from 'react-admin';
import { EmptyState } from '../EmptyState';
import { QueryBoundary } from '../QueryBoundary';

const PAGE_SIZE = 50;

interface ListContentProps extends PropsWithChildren {
  emptyMessage: string;
  filterDefaultValues?: object;
}

interface ResourceListProps
  extends ListContentProps, Pick<InfiniteListBaseProps, 'resource' | 'queryOptions'> {
  /** Applies always, unlike the values of tabs and filterInputs. */
  filter?: object;
  tabs?: ReactNode;
  filterInputs?: ReactNode;
}

function ListContent({ emptyMessage, filterDefaultValues = {}, children }: ListContentProps): ReactElement {
  const list = useListContext();
  const isFiltered = ![{}, filterDefaultValues].some(
    (values) => JSON.stringify(values) === JSON.stringify(list.filterValues),
  );
  const emptyState = isFiltered ? (
    <EmptyState
      message="Nothing matches."
      action={<Button onClick={() => list.setFilters({})}>Show all</Button>}
    />
  ) : (
    <EmptyState message={emptyMessage} />
  );

  return (
    <QueryBoundary query={list}>
      {(items) => (
        <Box sx={{ overflowX: 'auto' }}>
          {items.length === 0 ? emptyState : children}
          {list.hasNextPage && <InfinitePagination />}
        </Box>
      )}
    </QueryBoundary>
  );
}

/** A card that loads more of a resource as the operator scrolls. Its filters are kept in the URL. */
export function ResourceList({
  resource,
  queryOptions,
  filter,
  tabs,
  filterInputs,
  ...contentProps
}: ResourceListProps): ReactElement {
  return (
    <InfiniteListBase
      resource={resource}
      // QueryBoundary shows the error. The default onError would add a toast for each repeated refetch.
      queryOptions={{ onError: () => undefined, ...queryOptions }}
      filter={filter}
      filterDefaultValues={contentProps.filterDefaultValues}
      perPage={PAGE_SIZE}
      disableSyncWithLocation={filter !== undefined}
      storeKey={filter === undefined ? undefined : false}
    >
      {/* The margin lets the last rows scroll clear of the selection bar. */}
      <Card sx={{ '&:has([role=toolbar])': { marginBottom: 10 } }}>
        {tabs}
        {filterInputs && (
          <FilterLiveForm debounce={300}>
            <Stack
              direction={{ xs: 'column', md: 'row' }}
              sx={{
                padding: 2,
                columnGap: 1.5,
                rowGap: 2,
                flexWrap: 'wrap',
                alignItems: { md: 'center' },
                '& > *': { flex: { md: '1 1 220px' }, maxWidth: { md: 360 } },
              }}
            >
              {filterInputs}
            </Stack>
          </FilterLiveForm>
        )}
        <ListContent {...contentProps} />
      </Card>
    </InfiniteListBase>
  );
}
