import { Button, Stack, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import type { SalesReport } from 'wislet-client/types';
import { getMonthDates } from '../../domain/dates';

export type Period = Pick<SalesReport, 'from' | 'to'>;

export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  function renderDateField(name: keyof Period, label: string): ReactElement {
    return (
      <TextField
        type="date"
        label={label}
        value={period[name]}
        onChange={({ target }) => onChange({ ...period, [name]: target.value })}
        slotProps={{ inputLabel: { shrink: true } }}
        sx={{ width: 180 }}
      />
    );
  }

  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>
      {renderDateField('from', 'From')}
      {renderDateField('to', 'To')}
      <Button onClick={() => onChange(getMonthDates(0))}>This month</Button>
      <Button onClick={() => onChange(getMonthDates(-1))}>Last month</Button>
    </Stack>
  );
}
