import { Typography, useTheme } from '@mui/material';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import type { DailySales } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';

const dayFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', day: 'numeric', month: 'short' });

interface SalesChartProps {
  title: string;
  dailySales: DailySales[];
  measure: 'orderCount' | 'revenueUsd';
  formatValue: (value: number) => string;
}

function SalesChart({ title, dailySales, measure, formatValue }: SalesChartProps): ReactElement {
  const { palette, shape } = useTheme();
  const points = dailySales.map((sales) => ({
    day: dayFormat.format(new Date(sales.date)),
    value: sales[measure],
  }));
  const total = points.reduce((sum, { value }) => sum + value, 0);
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fontSize: 12, fill: palette.text.secondary },
  };

  return (
    <Section
      title={title}
      hint="Last 30 days, without cancelled and failed orders"
      action={
        <Typography variant="h3" component="div">
          {formatValue(total)}
        </Typography>
      }
    >
      <BarChart responsive width="100%" height={240} data={points} title={`${title} by day`}>
        <CartesianGrid vertical={false} stroke={palette.divider} />
        <XAxis {...axisProps} dataKey="day" minTickGap={32} />
        <YAxis
          {...axisProps}
          width="auto"
          allowDecimals={false}
          tickFormatter={(value: number) => formatValue(value).replace(/\.00$/, '')}
        />
        <Tooltip
          formatter={(value) => formatValue(Number(value))}
          cursor={{ fill: palette.primary.light }}
          contentStyle={{ borderRadius: shape.borderRadius, borderColor: palette.divider }}
        />
        <Bar
          dataKey="value"
          name={title}
          fill={palette.primary.main}
          radius={[4, 4, 0, 0]}
          isAnimationActive={false}
        />
      </BarChart>
    </Section>
  );
}

export default function SalesCharts({ dailySales }: { dailySales: DailySales[] }): ReactElement {
  return (
    <Columns>
      <SalesChart title="Revenue" dailySales={dailySales} measure="revenueUsd" formatValue={formatUsd} />
      <SalesChart title="Orders" dailySales={dailySales} measure="orderCount" formatValue={formatNumber} />
    </Columns>
  );
}
