import { afterAll, expect, it } from 'vitest';
import { getOperation, OPERATIONS } from './openapi.js';
import { createPopulatedShop } from './populated-shop.js';
import { sendRequest } from './send-request.js';
import { buildValidInputs } from './valid-inputs.js';

/** The POST routes whose repetition changes nothing further without a key, or only starts another session. */
const REPEATABLE_OPERATION_IDS = [
  'addStandardSizeGuides',
  'applySizeChart',
  'draftTranslation',
  'endSession',
  'generateSecondFactorSecret',
  'markAllNotificationsRead',
  'markNotificationRead',
  'moveProductsToCategory',
  'previewCoupon',
  'previewDescriptionReplacement',
  'previewLineCancellation',
  'previewOrderSplit',
  'previewReturn',
  'recordProductView',
  'refreshSession',
  'registerDeviceToken',
  'reinstateShopper',
  'restoreSupplierValues',
  'retryImageDownloads',
  'reviewSellerApplication',
  'searchProductsByImage',
  'setProductsActive',
  'setProductsSale',
  'signInWithPassword',
  'submitAccountDeletionForm',
  'suspendShopper',
];

const shop = await createPopulatedShop(afterAll);
const { database } = shop.server.context;
const inputsByOperationId = await buildValidInputs(shop);

it('takes an Idempotency-Key on every POST route that is not repeatable', () => {
  const operations = OPERATIONS.filter(
    ({ method, inputSchemas }) => method === 'post' && !('idempotency-key' in inputSchemas.header.properties),
  );

  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(REPEATABLE_OPERATION_IDS);
});

it.each(Object.keys(inputsByOperationId))(
  'answers a repeated %s the same, and writes nothing',
  (operationId) =>
    shop.runAndRollBack(async () => {
      const operation = getOperation(operationId);
      const input = { ...inputsByOperationId[operationId], header: { 'idempotency-key': 'repeated-key' } };
      const { accessToken } = operation.access === 'operator' ? shop.operator : shop.owner;
      const sendAndCountWrites = async () => {
        const { status, text } = await sendRequest(shop.server.url, operation, input, accessToken);
        return { status, text, changedRowCount: database.countRows('SELECT total_changes() AS rowCount') };
      };
      const firstOutcome = await sendAndCountWrites();

      expect(firstOutcome.status, firstOutcome.text).toBeLessThan(300);
      expect(await sendAndCountWrites()).toEqual(firstOutcome);
    }),
);
