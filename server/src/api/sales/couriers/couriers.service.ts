import type { Database } from '#database/database.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { findCourier, findCourierByName, insertCourier, updateCourier } from './couriers.repository.js';
import type { Courier, CourierInput } from './couriers.schema.js';

export function getCourier(database: Database, courierId: string): Courier {
  return requireFound(findCourier(database, courierId), `courier ${courierId}`);
}

export function assertCourierIsActive(database: Database, courierId: string): void {
  if (!findCourier(database, courierId)?.active) {
    throw createValidationError('courierId', 'must be an active courier');
  }
}

function assertNameAvailable(database: Database, name: string, courierId?: string): void {
  const namesake = findCourierByName(database, name);
  if (namesake !== undefined && namesake.id !== courierId) {
    throw new ApiError('name_taken', `courier ${namesake.id} has the same name`);
  }
}

export function createCourier(database: Database, input: CourierInput): Courier {
  return database.runTransaction(() => {
    assertNameAvailable(database, input.name);
    return getCourier(database, insertCourier(database, input));
  });
}

export function editCourier(database: Database, courierId: string, edit: Edit<CourierInput>): Courier {
  return database.runTransaction(() => {
    const courier = applyEdit(getCourier(database, courierId), edit);
    assertNameAvailable(database, courier.name, courierId);
    updateCourier(database, courier);
    return courier;
  });
}
