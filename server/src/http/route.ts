import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authenticateRequest, type Access, type UserByAccess } from './authentication.js';
import { readJsonBody, readMultipartBody } from './request-body.js';
import { parseInput } from './validation.js';

type ObjectSchema = z.ZodObject | undefined;
type AnySchema = z.ZodType | undefined;
type Output<Schema extends AnySchema> = Schema extends z.ZodType ? z.output<Schema> : void;

/** The part of a route that validates its input and generates its OpenAPI operation. */
export interface RouteContract<
  Level extends Access = Access,
  Params extends ObjectSchema = ObjectSchema,
  Query extends ObjectSchema = ObjectSchema,
  Body extends ObjectSchema = ObjectSchema,
  Result extends AnySchema = AnySchema,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax: `/watches/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Level;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The request is multipart: `body` describes its text fields, and `file` holds an image. */
  isMultipart?: boolean;
  /** The JSON response. Without `response` and `contentType`, the route answers 204. */
  response?: Result;
  /** The media type of a response that is not JSON. The handler sends that response itself. */
  contentType?: string;
  /** Set by a route that creates a resource. */
  status?: 201;
}

interface HandlerInput<User, Params, Query, Body> {
  user: User;
  params: Params;
  query: Query;
  body: Body;
  file: Buffer | undefined;
  request: Request;
  response: Response;
}

export interface Route {
  contract: RouteContract;
  handleRequest: (
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ) => Promise<void>;
}

export function getSuccessStatus({ status, response, contentType }: RouteContract): number {
  return status ?? (response || contentType ? 200 : 204);
}

export function defineRoute<
  Level extends Access,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Body extends ObjectSchema = undefined,
  Result extends AnySchema = undefined,
>(
  contract: RouteContract<Level, Params, Query, Body, Result>,
  handler: (
    input: HandlerInput<UserByAccess[Level], Output<Params>, Output<Query>, Output<Body>>,
    dependencies: Dependencies,
  ) => Promise<Output<NoInfer<Result>>> | Output<NoInfer<Result>>,
): Route {
  async function handleRequest(
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ): Promise<void> {
    // Authentication comes first, so that a visitor cannot make the server buffer an upload.
    const user = await authenticateRequest(dependencies.pool, request, contract.access);
    if (contract.isMultipart) await readMultipartBody(request, response);
    if (contract.body) await readJsonBody(request, response);

    const input = {
      user: user as UserByAccess[Level],
      params: (contract.params && parseInput(contract.params, request.params)) as Output<Params>,
      query: (contract.query && parseInput(contract.query, request.query)) as Output<Query>,
      body: (contract.body && parseInput(contract.body, request.body ?? {})) as Output<Body>,
      file: request.file?.buffer,
      request,
      response,
    };
    const result = await handler(input, dependencies);

    if (contract.contentType) return;
    response.status(getSuccessStatus(contract)).json(result);
  }
  return { contract, handleRequest };
}
