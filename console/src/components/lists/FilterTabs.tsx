import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { useListFilterContext } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';

interface FilterTabsProps {
  source: string;
  choices: Record<string, { label: string }>;
  counts?: Partial<Record<string, number>>;
}

export function FilterTabs({ source, choices, counts = {} }: FilterTabsProps): ReactElement {
  const list = useListFilterContext();
  const filterValues = list.filterValues as Partial<Record<string, string>>;

  return (
    <Tabs
      variant="scrollable"
      value={filterValues[source] ?? ''}
      onChange={(_event, value: string) => list.setFilters({ ...filterValues, [source]: value })}
      sx={{ borderBottom: 1, borderColor: 'divider', paddingInline: 1 }}
    >
      <Tab value="" label="All" />
      {Object.entries(choices).map(([value, { label }]) => (
        <Tab
          key={value}
          value={value}
          label={counts[value] ? `${label} (${formatNumber(counts[value])})` : label}
        />
      ))}
    </Tabs>
  );
}
