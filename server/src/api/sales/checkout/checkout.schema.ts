import { z } from 'zod';
import { createUsdSchema, idSchema } from '#http/schemas.js';
import { idempotencyKeySchema } from '../orders/orders.schema.js';

const MAX_TOTAL_USD = 2_000_000_000;

export const orderHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema });

export const orderRequestSchema = z.object({
  addressId: idSchema,
  expectedTotalUsd: createUsdSchema(0, MAX_TOTAL_USD),
});
