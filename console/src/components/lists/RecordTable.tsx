import type { ReactElement, ReactNode } from 'react';
import { DataTable, type RaRecord } from 'react-admin';

export interface Column<Item> {
  label: string;
  render: (item: Item) => ReactNode;
  align?: 'right';
}

interface RecordTableProps<Item> {
  columns: Column<Item>[];
  /** A click on a row opens the record's page. */
  hasRecordPage?: boolean;
  /** Adds a checkbox to each row. */
  selectionBar?: ReactNode;
}

/** The table of the enclosing ResourceList. */
export function RecordTable<Item extends RaRecord>({
  columns,
  hasRecordPage,
  selectionBar,
}: RecordTableProps<Item>): ReactElement {
  return (
    <DataTable
      rowClick={hasRecordPage ? 'edit' : false}
      hover={hasRecordPage ?? false}
      bulkActionButtons={selectionBar !== undefined}
      bulkActionsToolbar={selectionBar}
    >
      {columns.map((column) => (
        <DataTable.Col<Item> key={column.label} {...column} />
      ))}
    </DataTable>
  );
}
