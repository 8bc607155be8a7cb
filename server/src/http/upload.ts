import { promisify } from 'node:util';
import { problems } from '@aplomb/domain/api/problem';
import type { Request, Response } from 'express';
import multer from 'multer';

export interface Upload {
  name: string;
  bytes: Buffer;
}

const ENVELOPE_BYTES = 64 * 1024;

export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Upload> {
  if (Number(request.get('content-length')) > maxBytes + ENVELOPE_BYTES)
    throw problems.tooLarge(maxBytes);

  const limits = { fileSize: maxBytes, files: 1, fields: 10 };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    const overLimit = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw overLimit ? problems.tooLarge(maxBytes) : problems.fileMissing();
  }
  if (!request.file) throw problems.fileMissing();
  return { name: request.file.originalname, bytes: request.file.buffer };
}
