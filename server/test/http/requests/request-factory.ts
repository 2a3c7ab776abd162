import type pg from 'pg';
import { insertRow } from '../../../dev/factories/insert-row.js';
import type { FactoryUser } from '../../../dev/factories/users.js';
import type { ImageStorage } from '../../../src/services/image-storage.js';
import { createJpeg } from '../../support/images.js';

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | string[]>;
  body?: Record<string, unknown>;
  file?: Buffer;
}

export interface RequestContext {
  pool: pg.Pool;
  imageStorage: ImageStorage;
  /** Owns the watch, business or post that the request refers to. */
  owner: FactoryUser;
}

/** Inserts the rows that an operation needs, and returns a valid input for it. */
export type RequestFactory = (context: RequestContext) => RequestInput | Promise<RequestInput>;
export type RequestFactories = Record<string, RequestFactory>;

export const JPEG_FILE = await createJpeg();

export function getIdParams({ id }: { id: string }) {
  return { params: { id } };
}

/** Returns a factory that adds `input` to the result of `createInput`. */
export function extendInput(createInput: RequestFactory, input: RequestInput): RequestFactory {
  return async (context) => ({ ...(await createInput(context)), ...input });
}

export async function createImage({ pool, imageStorage, owner }: RequestContext, columns: object) {
  const size = { width: 64, height: 48 };
  const storagePath = await imageStorage.writeImage({
    full: JPEG_FILE,
    thumbnail: JPEG_FILE,
    ...size,
  });
  return insertRow(pool, 'images', {
    owner_id: owner.id,
    storage_path: storagePath,
    ...size,
    ...columns,
  });
}
