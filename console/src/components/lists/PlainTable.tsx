import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import type { Column } from './RecordTable';

const TABLE_STYLES = {
  minWidth: 400,
  '& tr > :first-of-type': { paddingLeft: 0 },
  '& tr > :last-of-type': { paddingRight: 0 },
  '& tr:last-of-type td': { border: 0 },
};

/** A table of items that are already loaded, for use inside a Section. */
export function PlainTable<Item>({
  items,
  columns,
  firstColumnWidth = '45%',
  hasTotalRow,
}: {
  items: Item[];
  columns: Column<Item>[];
  /** With auto, every column fits its content. Otherwise the other columns are equally wide. */
  firstColumnWidth?: string;
  /** Sets the last row in bold. */
  hasTotalRow?: boolean;
}): ReactElement {
  return (
    <TableContainer>
      <Table
        size="small"
        sx={{
          ...TABLE_STYLES,
          tableLayout: firstColumnWidth === 'auto' ? 'auto' : 'fixed',
          '& th:first-of-type': { width: firstColumnWidth },
          '& tbody tr:last-of-type td': { fontWeight: hasTotalRow ? 'bold' : undefined },
        }}
      >
        <TableHead>
          <TableRow>
            {columns.map(({ label, align }) => (
              <TableCell key={label} align={align}>
                {label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.map((item, index) => (
            <TableRow key={index}>
              {columns.map(({ label, align, render }) => (
                <TableCell key={label} align={align}>
                  {render(item)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
