import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import { formatDate } from 'wislet-client/time';
import type { DaySales, SalesReport } from 'wislet-client/types';
import { CountTileGrid, FigureTile } from '../../components/CountTile';
import { createLazyCharts } from '../../components/createLazyCharts';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { OrderLinks } from '../orders/OrderLinks';

const ReportCharts = createLazyCharts(() => import('./ReportCharts'));

type FigureRow = Omit<DaySales, 'date'> & { name: string };

const AMOUNT_FIELDS = {
  Sales: 'salesUsd',
  Refunds: 'refundsUsd',
  VAT: 'vatUsd',
  Cost: 'costUsd',
  'Courier fees': 'courierFeesUsd',
  Margin: 'marginUsd',
  Discounts: 'discountsUsd',
  'Delivery charged': 'deliveryUsd',
} as const;

const FIGURE_COLUMNS: Column<FigureRow>[] = [
  { label: 'Orders', align: 'right', render: ({ orderCount }) => formatNumber(orderCount) },
  ...Object.entries(AMOUNT_FIELDS).map(([label, field]): Column<FigureRow> => ({
    label,
    align: 'right',
    render: (row) => formatUsd(row[field]),
  })),
  {
    label: 'Lines with no cost',
    align: 'right',
    render: ({ uncostedLineCount }) => formatNumber(uncostedLineCount),
  },
];

function FigureTable({
  subject,
  rows,
  report,
}: {
  subject: string;
  rows: FigureRow[];
  report: SalesReport;
}): ReactElement {
  return (
    <Section title={`By ${subject.toLowerCase()}`}>
      <PlainTable
        items={[...rows, { ...report, name: 'Total' }]}
        hasTotalRow
        columns={[{ label: subject, render: ({ name }) => <bdi>{name}</bdi> }, ...FIGURE_COLUMNS]}
        firstColumnWidth="auto"
      />
    </Section>
  );
}

export function ReportFigures({ report }: { report: SalesReport }): ReactElement {
  return (
    <>
      <CountTileGrid>
        <FigureTile
          label="Sales"
          figure={formatUsd(report.salesUsd)}
          detail={formatCount(report.orderCount, 'order')}
        />
        <FigureTile label="Refunds" figure={formatUsd(report.refundsUsd)} />
        <FigureTile
          label="Discounts"
          figure={formatUsd(report.discountsUsd)}
          detail="Already taken off sales"
        />
        <FigureTile label="Delivery charged" figure={formatUsd(report.deliveryUsd)} detail="Part of sales" />
      </CountTileGrid>
      <CountTileGrid>
        <FigureTile label="VAT" figure={formatUsd(report.vatUsd)} />
        <FigureTile label="Cost" figure={formatUsd(report.costUsd)} />
        <FigureTile label="Courier fees" figure={formatUsd(report.courierFeesUsd)} />
        <FigureTile
          label="Margin"
          figure={formatUsd(report.marginUsd)}
          detail="After refunds, VAT, cost and fees"
          isHighlighted
        />
      </CountTileGrid>
      {report.uncostedLineCount > 0 && (
        <Notice action={<OrderLinks orders={report.uncostedOrders} />}>
          The margin is too high, because it counts {formatCount(report.uncostedLineCount, 'line')} with no
          cost. Enter a cost on the order&apos;s page.
        </Notice>
      )}
      <ReportCharts report={report} />
      <FigureTable
        subject="Store"
        report={report}
        rows={report.stores.map((store) => ({ ...store, name: store.storeName }))}
      />
      <FigureTable
        subject="Day"
        report={report}
        rows={report.days.map((day) => ({ ...day, name: formatDate(day.date) }))}
      />
    </>
  );
}
