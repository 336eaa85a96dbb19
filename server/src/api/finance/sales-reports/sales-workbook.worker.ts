import writeExcelFile from 'write-excel-file/node';
import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import {
  countDocumentRows,
  listAdjustmentRows,
  listCreditNoteRows,
  listInvoiceRows,
  listPaymentRows,
} from './report-documents.repository.js';
import { buildSalesReport } from './sales-report.worker.js';
import type { Period, SalesFiguresResponse } from './sales-reports.schema.js';
import {
  ADJUSTMENT_COLUMNS,
  CREDIT_NOTE_COLUMNS,
  FIGURE_COLUMNS,
  INVOICE_COLUMNS,
  PAYMENT_COLUMNS,
} from './workbook-columns.js';
import { createDateCell, createSheet, type Sheet, type SheetColumn } from './workbook-sheets.js';

// The library holds a whole workbook in memory.
const MAX_ROW_COUNT = 40_000;

type SummaryRow = SalesFiguresResponse & { date?: string; storeName?: string };

const DAY_COLUMN: SheetColumn<SummaryRow> = {
  header: 'Day',
  getCell: ({ date }) => (date ? createDateCell(date) : 'Total'),
};
const STORE_COLUMN: SheetColumn<SummaryRow> = {
  header: 'Store',
  getCell: ({ storeName }) => storeName ?? 'Total',
  width: 30,
};

function readSheets(database: Database, period: Period): Sheet[] {
  const rowCount = countDocumentRows(database, period);
  if (rowCount > MAX_ROW_COUNT) {
    throw createValidationError(
      'to',
      `the period has ${rowCount} documents and payments, and a workbook holds ${MAX_ROW_COUNT}; choose a shorter one`,
    );
  }
  const report = buildSalesReport(database, period);
  return [
    createSheet<SummaryRow>('By day', [DAY_COLUMN, ...FIGURE_COLUMNS], [...report.days, report]),
    createSheet<SummaryRow>('By store', [STORE_COLUMN, ...FIGURE_COLUMNS], [...report.stores, report]),
    createSheet('Invoices', INVOICE_COLUMNS, listInvoiceRows(database, period)),
    createSheet('Credit notes', CREDIT_NOTE_COLUMNS, listCreditNoteRows(database, period)),
    createSheet('Payments', PAYMENT_COLUMNS, listPaymentRows(database, period)),
    createSheet('Stock adjustments', ADJUSTMENT_COLUMNS, listAdjustmentRows(database, period)),
  ];
}

export function buildSalesWorkbook(database: Database, period: Period): Promise<Uint8Array> {
  // One read transaction, so that the sheets agree although orders are delivered meanwhile.
  const sheets = database.runReadTransaction(() => readSheets(database, period));
  return writeExcelFile(sheets, { worker: false }).toBuffer();
}
