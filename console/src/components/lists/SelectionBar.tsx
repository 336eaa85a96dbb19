import { Close } from '@mui/icons-material';
import { IconButton, Paper, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext, type RaRecord } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';

const BAR_STYLES = {
  position: 'fixed',
  right: 24,
  bottom: 24,
  zIndex: 'appBar',
  maxWidth: 'calc(100vw - 48px)',
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 1.5,
  padding: 1.5,
};

interface SelectionBarProps<Item> {
  /** Given if the actions reach beyond the ticked rows. */
  selectedCount?: number;
  children: (selectedItems: Item[], clearSelection: () => void) => ReactNode;
}

/** Acts only on the selected rows that the current filter shows. */
export function SelectionBar<Item extends RaRecord>({
  selectedCount,
  children,
}: SelectionBarProps<Item>): ReactNode {
  const { data = [], selectedIds, onUnselectItems } = useListContext<Item>();
  const selectedItems = data.filter(({ id }) => selectedIds.includes(id));

  return (
    selectedItems.length > 0 && (
      <Paper role="toolbar" aria-label="Selection" elevation={8} sx={BAR_STYLES}>
        <IconButton aria-label="Clear the selection" onClick={() => onUnselectItems()}>
          <Close />
        </IconButton>
        <Typography sx={{ fontWeight: 'bold', marginInlineEnd: 1 }}>
          {formatNumber(selectedCount ?? selectedItems.length)} selected
        </Typography>
        {children(selectedItems, onUnselectItems)}
      </Paper>
    )
  );
}
