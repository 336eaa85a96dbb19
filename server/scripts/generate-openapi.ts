import { writeFileSync } from 'node:fs';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { fileColumnSchema } from '#api/catalog/imports/catalog-import.schema.js';
import { apiRoutes } from '#api/routes.js';
import { cartLineSchema } from '#api/sales/cart/cart.schema.js';
import { STATUS_BY_ERROR_CODE } from '#http/api-error.js';
import type { Access, Route } from '#http/route.js';
import { idempotencyHeadersSchema } from '#http/schemas.js';
import { editConflictSchema } from '#merging/edit-conflicts.js';

const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    lines: z.array(cartLineSchema).optional(),
    conflicts: z.array(editConflictSchema).optional(),
    columns: z
      .array(fileColumnSchema)
      .optional()
      .describe('The columns of an import file whose headers are unknown.'),
    recordId: z
      .string()
      .optional()
      .describe('The record that the first request with a reused Idempotency-Key stored.'),
    limitUsd: z.number().optional().describe("The most that the shopper's open orders can total."),
    remainingUsd: z.number().optional().describe('limitUsd less the orders that are already open.'),
    retryAfterSeconds: z.int().optional(),
    remainingAttemptCount: z.int().optional(),
  })
  .meta({ id: 'Problem' });

const binarySchema = z.string().meta({ format: 'binary' });

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { bearerToken: [] }],
  shopper: [{ bearerToken: [] }],
  seller: [{ bearerToken: ['seller'] }],
  operator: [{ bearerToken: ['operator'] }],
};

function describeBody({ upload, body, hasFormBody }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (upload !== undefined) {
    const schema = z.object({
      ...body?.shape,
      file: binarySchema.describe(`At most ${upload.maxBytes} bytes.`),
    });
    return {
      required: true,
      content: { 'multipart/form-data': { schema } },
    };
  }
  return (
    body && {
      required: !body.safeParse({}).success,
      content: { [hasFormBody ? 'application/x-www-form-urlencoded' : 'application/json']: { schema: body } },
    }
  );
}

function describeSuccess({ response }: Route): RouteConfig['responses'] {
  if (response === undefined) {
    return { 204: { description: 'No content' } };
  }
  const content =
    typeof response === 'string'
      ? { [response]: { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { 200: { description: 'OK', content } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
for (const route of apiRoutes) {
  registry.registerPath({
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.access],
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params,
      query: route.query,
      headers: route.idempotency
        ? idempotencyHeadersSchema.extend(route.headers?.shape ?? {})
        : route.headers,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  });
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Wislet API', version: '1.0.0' },
});
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
