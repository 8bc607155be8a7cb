import { pipeline } from 'node:stream/promises';
import { type Download, download, type Endpoint } from '@aplomb/domain/api/endpoint';
import contentDisposition from 'content-disposition';
import type { Response } from 'express';

export async function sendDownload(response: Response, file: Download): Promise<void> {
  const type = file.inline ? 'inline' : 'attachment';
  const fileName = file.fileName?.replace(/[/\\]/g, '-');
  response.set({
    'content-type': file.contentType,
    'content-disposition': contentDisposition(fileName, { type }),
    'cache-control': 'private, no-store',
  });
  if (file.body instanceof Uint8Array) response.end(file.body);
  else await pipeline(file.body, response);
}

export async function answer(
  endpoint: Endpoint,
  response: Response,
  result: unknown,
): Promise<void> {
  if (endpoint.output === download) return sendDownload(response, result as Download);
  // Parsing drops whatever the endpoint does not declare, so a wide query cannot leak a column.
  response.set('cache-control', 'no-store').json(endpoint.output.parse(result));
}
