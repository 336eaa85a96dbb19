import { defineRoute } from '#http/route.js';
import { policyEditSchema, policyParamsSchema, policySchema } from './policies.schema.js';
import { editPolicy, getPolicy } from './policies.service.js';

export const policyRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/policies/:name',
    operationId: 'getPolicy',
    summary: "Get a public page's text",
    access: 'operator',
    params: policyParamsSchema,
    response: policySchema,
    handler: ({ context, params }) => getPolicy(context.database, params.name),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/policies/:name',
    operationId: 'updatePolicy',
    summary: 'Publish a public page',
    access: 'operator',
    params: policyParamsSchema,
    body: policyEditSchema,
    response: policySchema,
    audit: {
      getSubject: ({ name, version }) => `Version ${version} of ${name}`,
      readParts: ({ context, params }) => [
        { values: { text: getPolicy(context.database, params.name).text } },
      ],
    },
    handler: ({ context, params, body }) => editPolicy(context, params.name, body),
  }),
];
