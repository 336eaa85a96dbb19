import type { Database } from '#database/database.js';
import type { Courier, CourierInput } from './couriers.schema.js';

/** Holds the cash of the orders that were delivered without a named courier. */
export const UNNAMED_COURIER_ID = '1';

type CourierRow = Omit<Courier, 'active'> & { active: number };

const SELECT_COURIER_SQL = 'SELECT CAST(id AS TEXT) AS id, name, phone, active FROM couriers';

function mapCourierRow(row: CourierRow): Courier {
  return { ...row, active: row.active === 1 };
}

export function listCouriers(database: Database): Courier[] {
  return database
    .listRows<CourierRow>(
      `${SELECT_COURIER_SQL} ORDER BY active DESC, couriers.id = ${UNNAMED_COURIER_ID}, name`,
    )
    .map(mapCourierRow);
}

export function findCourier(database: Database, courierId: string | null): Courier | undefined {
  const row = database.findRow<CourierRow>(`${SELECT_COURIER_SQL} WHERE couriers.id = @courierId`, {
    courierId,
  });
  return row && mapCourierRow(row);
}

export function findCourierByName(database: Database, name: string): Courier | undefined {
  const row = database.findRow<CourierRow>(`${SELECT_COURIER_SQL} WHERE name = @name`, { name });
  return row && mapCourierRow(row);
}

export function insertCourier(database: Database, courier: CourierInput): string {
  return database.insertRow('INSERT INTO couriers (name, phone, active) VALUES (@name, @phone, @active)', {
    ...courier,
    active: Number(courier.active),
  });
}

export function updateCourier(database: Database, courier: Courier): void {
  database.runStatement('UPDATE couriers SET name = @name, phone = @phone, active = @active WHERE id = @id', {
    ...courier,
    active: Number(courier.active),
  });
}
