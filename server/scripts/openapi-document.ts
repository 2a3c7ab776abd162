import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ledgerEventSchema } from '../src/features/ledger/schemas.js';
import { routes } from '../src/features/routes.js';
import type { Access } from '../src/http/authentication.js';
import { ERROR_CATALOG } from '../src/http/errors.js';
import { getSuccessStatus, type RouteContract } from '../src/http/route.js';

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_CATALOG)).meta({ id: 'ErrorCode' }),
      message: z.string(),
      fieldErrors: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

const fileSchema = z.string().meta({ format: 'binary', description: 'JPEG, PNG or WebP.' });

const SECURITY_BY_ACCESS: Record<Access, RouteConfig['security']> = {
  public: [],
  optional: [{}, { session: [] }],
  member: [{ session: [] }],
  moderator: [{ session: ['moderator'] }],
};

function describeRequestBody({ body, isMultipart }: RouteContract): ZodRequestBody | undefined {
  if (isMultipart) {
    const schema = z.object({ ...body?.shape, file: fileSchema.optional() });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccessContent({
  response,
  contentType,
}: RouteContract): ResponseConfig['content'] {
  if (contentType) return { [contentType]: { schema: { type: 'string' } } };
  return response && { 'application/json': { schema: response } };
}

function describeOperation(contract: RouteContract): RouteConfig {
  const { method, path, operationId, summary, access, params, query } = contract;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: SECURITY_BY_ACCESS[access],
    request: { params, query, body: describeRequestBody(contract) },
    responses: {
      [getSuccessStatus(contract)]: {
        description: 'Success',
        content: describeSuccessContent(contract),
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const { contract } of routes) registry.registerPath(describeOperation(contract));

  return new OpenApiGeneratorV31([...registry.definitions, ledgerEventSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lugmark API', version: '1.0.0' },
  });
}
