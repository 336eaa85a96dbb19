import { updateUserPhone } from '#api/accounts/users/users.repository.js';
import { createAddress } from '#api/sales/addresses/addresses.service.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { TEST_SHOPPER } from '../test-logins.js';
import type { DemoContext } from './context.js';
import { callAsOperator } from './route-calls.js';

type OperatorContext = AppContext & Pick<DemoContext, 'operatorId'>;

// Baalbek-Hermel stays unavailable, to show that state.
const DELIVERY_RATES = [
  { governorate: 'beirut', baseUsd: 3, perKgUsd: 2 },
  { governorate: 'mount_lebanon', baseUsd: 3.5, perKgUsd: 2 },
  { governorate: 'north', baseUsd: 4, perKgUsd: 2 },
  { governorate: 'south', baseUsd: 4, perKgUsd: 2 },
  { governorate: 'beqaa', baseUsd: 4.5, perKgUsd: 2 },
  { governorate: 'nabatieh', baseUsd: 4.5, perKgUsd: 2 },
  { governorate: 'akkar', baseUsd: 5, perKgUsd: 2.5 },
];

const SETTINGS = {
  lbpPerUsd: 89_500,
  businessAddress: 'Beirut, Lebanon',
  businessEmail: 'hello@wislet.test',
  vatRatePercent: 11,
  vatNumber: 'DEMO-601',
};

export function saveShopSettings(context: OperatorContext): void {
  const rates = DELIVERY_RATES.map((rate) => ({ ...rate, available: true }));
  callAsOperator(context, 'updateDeliveryRates', { body: { rates } });
  callAsOperator(context, 'updateSettings', { body: SETTINGS });
}

export function createCouriers(context: OperatorContext): DemoContext['courierIds'] {
  function createCourier(name: string, phone: string): string {
    return callAsOperator(context, 'createCourier', { body: { name, phone } }).id;
  }

  return {
    capital: createCourier('Beirut and Mount Lebanon route', '+9613000006'),
    regions: createCourier('Regions route', '+9613000007'),
  };
}

export function addTestShopperContacts(database: Database, userId: string): void {
  updateUserPhone(database, userId, TEST_SHOPPER.phone);
  createAddress(database, userId, {
    recipientName: TEST_SHOPPER.displayName,
    governorate: 'beirut',
    city: 'Mar Mikhael',
    street: 'Armenia Street',
    building: 'Olive building',
    floor: '3',
    landmark: '',
    phone: TEST_SHOPPER.phone,
    isDefault: true,
  });
}
