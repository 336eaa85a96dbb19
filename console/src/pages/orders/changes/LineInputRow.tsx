import { Box, Stack } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import type { OrderLine } from 'wislet-client/types';
import { ItemLabel } from '../../../components/ItemLabel';
import { getPreferredText } from '../../../domain/formats';

/** A form field's name for a record. react-hook-form would read a bare number as an array index. */
export function getFieldName(recordId: string): string {
  return `id${recordId}`;
}

interface LineInputRowProps extends PropsWithChildren {
  line: Pick<OrderLine, 'title' | 'options' | 'imageUrl'>;
  detail: string;
  inputWidth?: number | 'auto';
}

/** A line in a dialog, with its input at the end. Its title is no link, which would discard the form. */
export function LineInputRow({ line, detail, inputWidth = 170, children }: LineInputRowProps): ReactElement {
  const title = getPreferredText(line.title);

  return (
    <Stack
      role="group"
      aria-label={title}
      direction="row"
      spacing={2}
      sx={{ justifyContent: 'space-between', alignItems: 'center' }}
    >
      <ItemLabel imageUrl={line.imageUrl} title={title} details={[...Object.values(line.options), detail]} />
      <Box sx={{ width: inputWidth, flexShrink: 0 }}>{children}</Box>
    </Stack>
  );
}
