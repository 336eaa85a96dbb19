import { readFileSync } from 'node:fs';
import type { Access, Route } from '#http/route.js';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  pattern?: string;
  format?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema;
  required?: string[];
}

interface OpenApiOperation {
  operationId: string;
  tags: [Access];
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export const INPUT_LOCATIONS = ['path', 'query', 'header', 'body'] as const;
export type InputLocation = (typeof INPUT_LOCATIONS)[number];

export interface Operation extends Pick<Route, 'operationId' | 'method' | 'path' | 'access'> {
  isMultipart: boolean;
  hasFormBody: boolean;
  /** An object schema for each location, with no properties if the operation reads nothing there. */
  inputSchemas: Record<InputLocation, JsonSchema>;
}

const documentJson = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
const { schemas } = JSON.parse(documentJson).components;

/** Parses json with each `$ref` and `allOf` replaced by the schema that it stands for. */
function parseWithReferences(json: string) {
  return JSON.parse(json, (_key, value) => {
    if (value?.$ref !== undefined) {
      return parseWithReferences(JSON.stringify(schemas[value.$ref.split('/').at(-1)]));
    }
    return value?.allOf === undefined ? value : Object.assign({}, ...value.allOf);
  });
}

function buildParameterSchema({ parameters = [] }: OpenApiOperation, location: InputLocation): JsonSchema {
  const locatedParameters = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(locatedParameters.map(({ name, schema }) => [name, schema])),
    required: locatedParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describeOperation(path: string, method: string, operation: OpenApiOperation): Operation {
  const content = operation.requestBody?.content ?? {};
  return {
    operationId: operation.operationId,
    method: method as Route['method'],
    path,
    access: operation.tags[0],
    isMultipart: 'multipart/form-data' in content,
    hasFormBody: 'application/x-www-form-urlencoded' in content,
    inputSchemas: {
      path: buildParameterSchema(operation, 'path'),
      query: buildParameterSchema(operation, 'query'),
      header: buildParameterSchema(operation, 'header'),
      body: Object.values(content)[0]?.schema ?? { type: 'object', properties: {} },
    },
  };
}

const paths: Record<string, Record<string, OpenApiOperation>> = parseWithReferences(documentJson).paths;

export const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => describeOperation(path, method, operation)),
);

export function getOperation(operationId: string): Operation {
  return OPERATIONS.find((operation) => operation.operationId === operationId)!;
}
