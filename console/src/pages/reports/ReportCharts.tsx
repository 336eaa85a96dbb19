import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import type { SalesReport } from 'wislet-client/types';
import { ColumnChart, formatChartDay } from '../../components/ColumnChart';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';

const CHARTED_STORE_COUNT = 5;

export default function ReportCharts({ report }: { report: SalesReport }): ReactElement {
  return (
    <Columns>
      <Section title="Sales and refunds" hint="Days with neither are left out">
        <ColumnChart
          title="Sales and refunds by day"
          points={report.days.filter(({ salesUsd, refundsUsd }) => salesUsd > 0 || refundsUsd > 0)}
          getLabel={formatChartDay}
          series={[
            { name: 'Sales', tone: 'primary', getValue: ({ salesUsd }) => salesUsd },
            { name: 'Refunds', tone: 'error', getValue: ({ refundsUsd }) => refundsUsd },
          ]}
          formatValue={formatUsd}
        />
      </Section>
      <Section title="Top stores" hint="By sales">
        <ColumnChart
          title="Sales and margin of the top stores"
          points={report.stores.filter(({ storeId }) => storeId !== null).slice(0, CHARTED_STORE_COUNT)}
          getLabel={({ storeName }) => storeName}
          series={[
            { name: 'Sales', tone: 'primary', getValue: ({ salesUsd }) => salesUsd },
            { name: 'Margin', tone: 'warning', getValue: ({ marginUsd }) => marginUsd },
          ]}
          formatValue={formatUsd}
        />
      </Section>
    </Columns>
  );
}
