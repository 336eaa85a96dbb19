import { useTheme } from '@mui/material';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';
import type { Tone } from '../domain/statuses';

// With more points than this, the axis drops the labels that would overlap.
const MAX_FULLY_LABELLED_COUNT = 5;

const dayFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', day: 'numeric', month: 'short' });

export function formatChartDay({ date }: { date: string }): string {
  return dayFormat.format(new Date(date));
}

interface ColumnChartProps<Point> {
  title: string;
  points: Point[];
  getLabel: (point: Point) => string;
  series: { name: string; tone: Tone; getValue: (point: Point) => number }[];
  formatValue: (value: number) => string;
}

/** Import it only from a lazily loaded module: the chart library is a fifth of the console's code. */
export function ColumnChart<Point>({
  title,
  points,
  getLabel,
  series,
  formatValue,
}: ColumnChartProps<Point>): ReactElement {
  const { palette, shape } = useTheme();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fontSize: 12, fill: palette.text.secondary },
  };
  const wrappedLabelProps = { interval: 0, height: 44, tick: { ...axisProps.tick, width: 80 } };

  return (
    <BarChart responsive width="100%" height={240} data={points} title={title} barGap={1} maxBarSize={48}>
      <CartesianGrid vertical={false} stroke={palette.divider} />
      <XAxis
        {...axisProps}
        {...(points.length <= MAX_FULLY_LABELLED_COUNT && wrappedLabelProps)}
        dataKey={getLabel}
        minTickGap={24}
      />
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
      {series.length > 1 && <Legend iconType="circle" itemSorter={null} wrapperStyle={{ fontSize: 13 }} />}
      {series.map(({ name, tone, getValue }) => (
        <Bar
          key={name}
          dataKey={getValue}
          name={name}
          fill={palette[tone].main}
          radius={[4, 4, 0, 0]}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
