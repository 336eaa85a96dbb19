import type { Money } from '#api/sales/payments/payment.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import type { SettlementListQuery } from './settlements.schema.js';

export interface Settlement {
  id: string;
  courierId: string;
  orderIds: string[];
  expectedCents: number;
  expectedLbp: number;
  receivedCents: number;
  receivedLbp: number;
  feeCents: number;
  note: string;
  createdAt: string;
  reversedAt: string | null;
}

type SettlementRow = Omit<Settlement, 'id' | 'orderIds'> & { id: number; orderIds: string };

const SELECT_SETTLEMENT_SQL = `
  SELECT id, CAST(courier_id AS TEXT) AS courierId, order_ids AS orderIds, expected_cents AS expectedCents,
    expected_lbp AS expectedLbp, received_cents AS receivedCents, received_lbp AS receivedLbp, fee_cents AS feeCents,
    note, created_at AS createdAt, reversed_at AS reversedAt
  FROM settlements`;

function mapSettlementRow(row: SettlementRow): Settlement {
  return { ...row, id: String(row.id), orderIds: JSON.parse(row.orderIds) as string[] };
}

export function findSettlement(database: Database, settlementId: string): Settlement | undefined {
  const row = database.findRow<SettlementRow>(`${SELECT_SETTLEMENT_SQL} WHERE id = @settlementId`, {
    settlementId,
  });
  return row && mapSettlementRow(row);
}

export function listSettlements(database: Database, query: SettlementListQuery): Page<Settlement> {
  const conditions = joinConditions([
    'id < @beforeId',
    query.courierId !== undefined && 'courier_id = @courierId',
  ]);
  const rows = database.listRows<SettlementRow>(
    `${SELECT_SETTLEMENT_SQL} WHERE ${conditions} ORDER BY id DESC LIMIT @limit + 1`,
    {
      courierId: query.courierId,
      ...getPageBounds(query),
    },
  );
  return createPage(rows, query.limit, mapSettlementRow);
}

export function countSettlements(database: Database, courierId: string): number {
  return database.countRows('SELECT count(*) AS rowCount FROM settlements WHERE courier_id = @courierId', {
    courierId,
  });
}

export function insertSettlement(
  database: Database,
  settlement: Omit<Settlement, 'id' | 'reversedAt'>,
): string {
  return database.insertRow(
    `INSERT INTO settlements (courier_id, expected_cents, expected_lbp, received_cents, received_lbp, fee_cents,
       created_at, order_ids, note)
     VALUES (@courierId, @expectedCents, @expectedLbp, @receivedCents, @receivedLbp, @feeCents,
       @createdAt, @orderIds, @note)`,
    { ...settlement, orderIds: JSON.stringify(settlement.orderIds) },
  );
}

export function markSettlementReversed(database: Database, settlementId: string, reversedAt: string): void {
  database.runStatement('UPDATE settlements SET reversed_at = @reversedAt WHERE id = @settlementId', {
    settlementId,
    reversedAt,
  });
}

/** Negative if the courier has handed over more than was due. */
export function sumShortfall(database: Database, courierId: string): Money {
  return database.getRow(
    `SELECT total(expected_cents - fee_cents - received_cents) AS cents, total(expected_lbp - received_lbp) AS lbp
     FROM settlements WHERE courier_id = @courierId AND reversed_at IS NULL`,
    { courierId },
  );
}
