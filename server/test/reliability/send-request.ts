import type { InputLocation, Operation } from './openapi.js';

export type RequestInput = Partial<Record<InputLocation, Record<string, unknown>>> & {
  /** Replaces the encoding of `body`. */
  rawBody?: string | Buffer;
};

/** Outside JSON, text is UTF-8, which cannot hold a lone surrogate. */
function formatParameter(value: unknown): string {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function encodeFormData(body: Record<string, unknown>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body)) {
    formData.append(name, value instanceof Uint8Array ? new Blob([value]) : formatParameter(value));
  }
  return formData;
}

function encodeBody({ isMultipart, hasFormBody }: Operation, body: Record<string, unknown>) {
  if (hasFormBody) {
    return new URLSearchParams(encodeFormData(body));
  }
  return isMultipart ? encodeFormData(body) : JSON.stringify(body);
}

function buildUrl(serverUrl: string, operation: Operation, { path = {}, query = {} }: RequestInput): URL {
  const url = new URL(
    operation.path.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(formatParameter(path[name] || 1)),
    ),
    serverUrl,
  );
  for (const [name, value] of Object.entries(query)) {
    for (const element of [value].flat()) {
      url.searchParams.append(name, formatParameter(element));
    }
  }
  return url;
}

function buildHeaders(operation: Operation, { header = {} }: RequestInput, accessToken?: string): Headers {
  const headers = new Headers(
    operation.isMultipart || operation.hasFormBody ? {} : { 'content-type': 'application/json' },
  );
  if (accessToken !== undefined) {
    headers.set('authorization', `Bearer ${accessToken}`);
  }
  for (const [name, value] of Object.entries(header)) {
    headers.set(name, formatParameter(value).replace(/[^ -~]/g, '?'));
  }
  return headers;
}

/** A missing or empty path parameter is `1`. */
export async function sendRequest(
  serverUrl: string,
  operation: Operation,
  input: RequestInput,
  accessToken?: string,
) {
  const { body = {}, rawBody } = input;
  const encodedBody = rawBody ?? encodeBody(operation, body);
  const response = await fetch(buildUrl(serverUrl, operation, input), {
    method: operation.method.toUpperCase(),
    headers: buildHeaders(operation, input, accessToken),
    body: operation.method === 'get' ? undefined : encodedBody,
  });
  return { status: response.status, text: await response.text() };
}
