import { z } from 'zod';
import { download, endpoint, nothing } from '../api/endpoint';
import { id, out } from '../api/fields';

export const MAX_FILE_BYTES = 25 * 2 ** 20;
export const MAX_IMAGE_PIXELS = 64_000_000;

/** The smaller copies made of every picture at upload. */
export const rendition = z.enum(['thumb', 'print']);
export type Rendition = z.infer<typeof rendition>;

export const fileEndpoints = {
  upload: endpoint('post', '/files', {
    summary: 'Store a picture, a recording or a PDF',
    permission: 'signedIn',
    input: nothing,
    output: z.object({ fileKey: out.id }),
    maxUploadBytes: MAX_FILE_BYTES,
  }),
  read: endpoint('get', '/files/:key', {
    summary: 'Download a file',
    permission: 'signedIn',
    input: z.object({ key: id, size: rendition.optional() }),
    output: download,
  }),
};
