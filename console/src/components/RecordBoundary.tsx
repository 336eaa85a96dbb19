import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  useGetOne,
  useGetRecordId,
  useResourceContext,
  type RaRecord,
  type UseGetOneOptions,
} from 'react-admin';
import { QueryBoundary } from './QueryBoundary';

interface RecordBoundaryProps<Item extends RaRecord> {
  queryOptions?: UseGetOneOptions<Item>;
  children: (record: Item) => ReactNode;
}

/** Reads the record that the page's URL names. Another record remounts children, so it inherits no draft or dialog. */
export function RecordBoundary<Item extends RaRecord>({
  queryOptions,
  children,
}: RecordBoundaryProps<Item>): ReactElement {
  // react-admin seeds this query with a list's row, which can be only a summary; meta gives it a key of its own.
  const query = useGetOne<Item>(
    useResourceContext() ?? '',
    { id: useGetRecordId(), meta: 'page' },
    queryOptions,
  );

  return (
    <QueryBoundary query={query}>
      {(record) => <Fragment key={record.id}>{children(record)}</Fragment>}
    </QueryBoundary>
  );
}
