import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { SECOND_MS } from '@domain/calendar';
import { ApiError } from './errors';

export interface UploadOptions {
  fieldName: string;
  maxBytes: number;
  /** Documents a JSON body as an alternative to the multipart one. */
  acceptsJson?: boolean;
}

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
/** A phone that loses its network does not close the connection, which would keep the upload in memory. */
const UPLOAD_IDLE_TIMEOUT_MS = 30 * SECOND_MS;

export const uploadedFileSchema = z.object({
  buffer: z.instanceof(Buffer),
  originalname: z.string(),
});

/** Buffers the uploaded file in memory as `request.file`. Nothing is written to disk. */
export async function receiveUpload(
  { fieldName, maxBytes }: UploadOptions,
  request: Request,
  response: Response,
): Promise<void> {
  const createSizeError = (): ApiError =>
    new ApiError('payload_too_large', `${fieldName} exceeds ${maxBytes} bytes`, { maxBytes });
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createSizeError();
  }

  const parseMultipart = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 20 },
    defParamCharset: 'utf8',
  }).single(fieldName);
  request.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
  const error = await new Promise<unknown>((resolve) => void parseMultipart(request, response, resolve));
  request.setTimeout(0);
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw createSizeError();
  if (error) {
    throw new ApiError(
      'invalid_request',
      `Expected multipart/form-data with one file in the field "${fieldName}"`,
    );
  }
}
