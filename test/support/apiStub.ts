import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorCode, ErrorResponse } from '@/app/api/schema';

/** A method and a path without the query string: "GET /check". */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
type RequestHandler = (config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

interface RecordedRequest {
  route: string;
  query: unknown;
  body: unknown;
  authorization: unknown;
}

const handlers = new Map<string, RequestHandler>();
const requests: RecordedRequest[] = [];
let isReachable = true;

/** A request to a route without a stub fails the test. */
export const unstubbedRoutes: string[] = [];

export function resetApiStub(): void {
  handlers.clear();
  requests.length = 0;
  unstubbedRoutes.length = 0;
  isReachable = true;
}

export function setApiReachable(value: boolean): void {
  isReachable = value;
}

function rejectWithNetworkError(config: InternalAxiosRequestConfig): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}

/** The axios adapter. */
export function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (!isReachable) return rejectWithNetworkError(config);
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  requests.push({
    route,
    query: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  });
  const handler = handlers.get(route);
  if (handler) return handler(config);
  unstubbedRoutes.push(route);
  return rejectWithNetworkError(config);
}

export function stubResponse(route: Route, data: unknown, status = 200, headers = {}): void {
  handlers.set(route, async (config) => {
    const response = { config, data, status, statusText: '', headers };
    if (status < 400) return response;
    throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
  });
}

/** Stubs those of `responses` that the test has not stubbed itself. */
export function stubDefaultResponses(responses: Record<Route, unknown>): void {
  for (const [route, data] of Object.entries(responses)) {
    if (!handlers.has(route)) stubResponse(route as Route, data);
  }
}

export function stubError(route: Route, status: number, code: ErrorCode, headers = {}): void {
  const body: ErrorResponse = { error: { code, message: `Server message for ${code}.` } };
  stubResponse(route, body, status, headers);
}

export function stubNetworkError(route: Route): void {
  handlers.set(route, rejectWithNetworkError);
}

/** The request stays pending until the client's own timeout. */
export function stubTimeout(route: Route): void {
  handlers.set(route, async (config) => {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
  });
}

export function getRequests(route: Route): RecordedRequest[] {
  return requests.filter((request) => request.route === route);
}
