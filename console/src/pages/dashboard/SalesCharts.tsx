import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import type { DailySales } from 'wislet-client/types';
import { ColumnChart, formatChartDay } from '../../components/ColumnChart';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';

export default function SalesCharts({ dailySales }: { dailySales: DailySales[] }): ReactElement {
  const chartProps = { points: dailySales, getLabel: formatChartDay };

  return (
    <Columns>
      <Section title="Delivered sales" hint="Last 30 days">
        <ColumnChart
          {...chartProps}
          title="Delivered sales by day"
          series={[{ name: 'Sales', tone: 'primary', getValue: ({ revenueUsd }) => revenueUsd }]}
          formatValue={formatUsd}
        />
      </Section>
      <Section title="Delivered orders" hint="Last 30 days">
        <ColumnChart
          {...chartProps}
          title="Delivered orders by day"
          series={[{ name: 'Orders', tone: 'primary', getValue: ({ orderCount }) => orderCount }]}
          formatValue={formatNumber}
        />
      </Section>
    </Columns>
  );
}
