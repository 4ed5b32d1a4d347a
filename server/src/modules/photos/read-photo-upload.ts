import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { HttpError } from '../../http/http-error.js';

const { photoMaxBytes } = inputLimits;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: photoMaxBytes, files: 1, fields: 0 } }).single('photo'),
);

function rejectMultipartBody(error: Error): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new HttpError(413, 'payload_too_large', `photo exceeds ${photoMaxBytes} bytes`);
  }
  throw new HttpError(400, 'invalid_request', `Malformed multipart body: ${error.message}`);
}

export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  await parseMultipartBody(request, response).catch(rejectMultipartBody);
  if (!request.file) {
    throw new HttpError(400, 'invalid_request', 'The multipart file field "photo" is missing');
  }
  return request.file.buffer;
}
