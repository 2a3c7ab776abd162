import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { ApiError } from './errors.js';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_FILE_MEGABYTES = 10;

/** Sets `request.body` from a JSON body. */
export const readJsonBody = promisify(express.json({ limit: MAX_JSON_BYTES }));

const parseMultipart = promisify(
  multer({
    limits: {
      fileSize: MAX_FILE_MEGABYTES * 1024 * 1024,
      files: 1,
      fields: 8,
      fieldSize: MAX_JSON_BYTES,
    },
  }).single('file'),
);

/** Sets `request.body` and `request.file` from a multipart body. The file stays in memory. */
export async function readMultipartBody(request: Request, response: Response): Promise<void> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('payload_too_large', {
        message: `The image is larger than ${MAX_FILE_MEGABYTES} MB.`,
      });
    }
    throw new ApiError('malformed_request', {
      message: `The multipart body is invalid: ${(error as Error).message}.`,
    });
  }
}
