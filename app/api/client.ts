import { create, type AxiosError } from 'axios';
import { createNetworkError, toApiError } from './errors';
import type {
  OperationBody,
  OperationFields,
  OperationPath,
  OperationQuery,
  OperationResult,
} from './operations';
import type { ErrorResponse, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** React Native's FormData takes a file as this object, and a browser's as a Blob. */
export type FilePart = { uri: string; name: string; type: string } | Blob;

export interface Upload<Fields> {
  fields: Fields;
  file?: FilePart;
  onProgress?: (fraction: number) => void;
}

interface RequestOptions<Operation> {
  path?: OperationPath<Operation>;
  query?: OperationQuery<Operation>;
  body?: OperationBody<Operation>;
  upload?: Upload<OperationFields<Operation>>;
}

interface ClientSession {
  token: string;
  onExpired: () => void;
}

const httpClient = create();
let currentSession: ClientSession | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function setClientSession(session: ClientSession | null): void {
  currentSession = session;
}

export function getAbsoluteUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getAuthorizationHeaders(): Record<string, string> | undefined {
  return currentSession ? { Authorization: `Bearer ${currentSession.token}` } : undefined;
}

function buildFormData({ fields, file }: Upload<unknown>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields as Record<string, string>))
    formData.append(name, value);
  if (file) formData.append('file', file as Blob);
  return formData;
}

/** Sends the OpenAPI operation at `method` and `pathTemplate`. Rejects with an `ApiError`. */
export async function sendRequest<
  Path extends keyof paths,
  Method extends 'get' | 'post' | 'put' | 'patch' | 'delete',
>(
  method: Method,
  pathTemplate: Path,
  { path, query, body, upload }: RequestOptions<paths[Path][Method]> = {},
): Promise<OperationResult<paths[Path][Method]>> {
  const requestSession = currentSession;
  const pathValues: Record<string, string> = path ?? {};
  const response = await httpClient
    .request({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
        encodeURIComponent(pathValues[name] ?? ''),
      ),
      params: query,
      data: upload ? buildFormData(upload) : body,
      headers: getAuthorizationHeaders(),
      timeout: upload?.file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      onUploadProgress: upload && (({ progress = 0 }) => upload.onProgress?.(progress)),
    })
    .catch((error: AxiosError<ErrorResponse>) => {
      const apiError = toApiError(error);
      // A late response to an earlier session must not end the current one.
      if (apiError.code === 'unauthenticated' && requestSession === currentSession)
        requestSession?.onExpired();
      throw apiError;
    });

  // A captive portal answers 200 with an HTML page.
  if (response.status !== 204 && typeof response.data !== 'object') throw createNetworkError();
  return response.data;
}
