import { FileDownloadOutlined } from '@mui/icons-material';
import { Card } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { exportSalesReport, getSalesReport } from 'wislet-client/api';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { saveAttachment } from '../../api/saveAttachment';
import { usePreviewQuery } from '../../api/usePreviewQuery';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getMonthDates } from '../../domain/dates';
import { type Period, PeriodPicker } from './PeriodPicker';
import { ReportFigures } from './ReportFigures';

// A date field passes through years such as 0020 while a year is typed.
const COMPLETE_DATE_PATTERN = /^2\d{3}-/;

async function downloadWorkbook(period: Period): Promise<undefined> {
  try {
    saveAttachment(await exportSalesReport({ query: period }));
  } catch (error) {
    const cause = convertToRequestError(error).fieldErrors.to;
    throw cause === undefined ? error : new RequestError(`${cause}.`);
  }
}

function PeriodReport({ period }: { period: Period }): ReactElement {
  const reportQuery = usePreviewQuery('sales-report', period, (query) => getSalesReport({ query }));

  return (
    <QueryBoundary query={reportQuery}>
      {(report) =>
        report.days.length === 0 ? (
          <Card>
            <EmptyState message="Nothing was delivered or refunded in this period." />
          </Card>
        ) : (
          <ReportFigures report={report} />
        )
      }
    </QueryBoundary>
  );
}

export function SalesReportPage(): ReactElement {
  const parameters = new URLSearchParams(useLocation().search);
  const thisMonth = getMonthDates(0);
  const [period, setPeriod] = useState({
    from: parameters.get('from') ?? thisMonth.from,
    to: parameters.get('to') ?? thisMonth.to,
  });
  const isValid =
    Object.values(period).every((date) => COMPLETE_DATE_PATTERN.test(date)) && period.from <= period.to;

  return (
    <Page
      title="Sales report"
      subtitle="Sales count on delivery, and refunds when they are paid"
      actions={
        isValid && (
          <ActionButton
            variant="contained"
            label="Download XLSX"
            startIcon={<FileDownloadOutlined />}
            onClick={() => downloadWorkbook(period)}
          />
        )
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      {isValid ? (
        <PeriodReport period={period} />
      ) : (
        <Notice tone="info">Choose a first day, and a last day that is not before it.</Notice>
      )}
    </Page>
  );
}
