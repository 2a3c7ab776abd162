import { readFileSync } from 'node:fs';
import { createServerClient } from '../support/client.js';
import type { RequestInput } from './requests/request-factory.js';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  maxLength?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

type Content = Record<string, { schema: JsonSchema }>;

export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export const OPENAPI_JSON = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');

export const operations: Operation[] = Object.entries<object>(
  JSON.parse(OPENAPI_JSON).paths,
).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, method, path })),
);

export function getOperation(operationId: string) {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`openapi.json has no operation ${operationId}`);
  return operation;
}

export function isMultipart(operation: Operation) {
  return operation.requestBody?.content['multipart/form-data'] !== undefined;
}

export function sendRequest(
  server: { url: string },
  operation: Operation,
  { params = {}, query = {}, body, file }: RequestInput,
  user?: { token: string },
) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const client = createServerClient(server, user);
  const request = client[operation.method](path).query(query);
  if (!isMultipart(operation)) return request.send(body);

  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) request.field(name, value as string);
  }
  return file ? request.attach('file', file, 'upload.jpg') : request;
}
