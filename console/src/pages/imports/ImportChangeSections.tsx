import { WarningAmberOutlined } from '@mui/icons-material';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatNumber } from 'wislet-client/numbers';
import type { ImportReport, ImportWarning, ValueChange } from 'wislet-client/types';
import { ValueChangeTable } from '../../components/lists/ValueChangeTable';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { formatCount } from '../../domain/formats';

function WarningItem({ message, count, examples }: ImportWarning): ReactElement {
  const otherCount = count - examples.length;

  return (
    <Stack direction="row" spacing={1.5}>
      <WarningAmberOutlined color="warning" fontSize="small" />
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography variant="subtitle2" component="p">
          {message}
        </Typography>
        <Typography
          variant="body2"
          component="div"
          color="textSecondary"
          sx={{ maxHeight: 112, overflowY: 'auto', overflowWrap: 'anywhere' }}
        >
          {examples.map((example, index) => (
            <div key={index}>
              <bdi>{example}</bdi>
            </div>
          ))}
          {examples.length > 0 && otherCount > 0 && `and ${formatNumber(otherCount)} more`}
        </Typography>
      </Box>
      {examples.length > 0 && <StatusChip label={formatNumber(count)} tone="warning" />}
    </Stack>
  );
}

function describeCount(changes: ValueChange[], totalCount: number, noun: string): string {
  return (
    (changes.length < totalCount ? `The first ${changes.length} of ` : '') + formatCount(totalCount, noun)
  );
}

export function ImportChangeSections({
  warnings,
  valueChanges,
  valueChangeCount,
  keptEdits,
  keptEditCount,
}: ImportReport): ReactElement {
  return (
    <>
      {warnings.length > 0 && (
        <Section title="Check these">
          {warnings.map((warning) => (
            <WarningItem key={warning.kind} {...warning} />
          ))}
        </Section>
      )}
      {keptEditCount > 0 && (
        <Section
          title="Your edits stay"
          hint={`${describeCount(keptEdits, keptEditCount, 'value')} that the supplier changed too. A product's page offers the supplier's.`}
        >
          <ValueChangeTable changes={keptEdits} oldLabel="Yours" newLabel="The supplier's" hasLinks />
        </Section>
      )}
      {valueChangeCount > 0 && (
        <Section
          title="Changes to existing products"
          hint={describeCount(valueChanges, valueChangeCount, 'change')}
        >
          <ValueChangeTable changes={valueChanges} hasLinks />
        </Section>
      )}
    </>
  );
}
