import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { fontFiles, printable } from './fonts';

export interface Printout {
  /** A file of `templates/`, without its ending. */
  template: string;
  /** Reaches the template as JSON, so that people's text is never read as markup. */
  data: object;
  /** JPEG or PNG files, by the name that the template's `picture` asks for. */
  pictures: Record<string, Uint8Array>;
  issuedAt: string;
}

export interface Renderer {
  /** A tagged PDF/A-2a. */
  pdf(printout: Printout): Promise<Buffer>;
  /** One PNG a page, for previews. */
  pages(printout: Printout): Promise<Buffer[]>;
  close(): Promise<void>;
}

export interface WorkerSetup {
  workspace: string;
  fontPaths: string[];
}

export interface WorkerOrder extends Pick<Printout, 'template' | 'pictures'> {
  json: string;
  issuedAtSec: number;
}

const IDLE_MS = 10 * 60_000;
const PREVIEW_WIDTH_PX = 1240;
const A4_SHAPE = 297 / 210;

function orderFor({ data, issuedAt, ...printout }: Printout): WorkerOrder {
  return {
    ...printout,
    json: JSON.stringify(data, (_, value: unknown) =>
      typeof value === 'string' ? printable(value) : value,
    ),
    issuedAtSec: Math.floor(Date.parse(issuedAt) / 1000),
  };
}

/** Typst draws all the pages as one tall picture. */
async function cutPages(svg: string): Promise<Buffer[]> {
  const { data, info } = await sharp(Buffer.from(svg))
    .resize(PREVIEW_WIDTH_PX)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height: fullHeight, channels } = info;
  const strip = sharp(data, { raw: { width, height: fullHeight, channels } });
  const pageCount = Math.round(fullHeight / (width * A4_SHAPE));
  const height = Math.floor(fullHeight / pageCount);
  return Promise.all(
    Array.from({ length: pageCount }, (_, page) =>
      strip
        .clone()
        .extract({ left: 0, top: page * height, width, height })
        .png()
        .toBuffer(),
    ),
  );
}

/** Typst, in a thread that starts on first use, so that rendering never holds up a request. */
export function typstRenderer(): Renderer {
  const workerData: WorkerSetup = {
    workspace: fileURLToPath(new URL('./templates', import.meta.url)),
    fontPaths: fontFiles.map((file) => path.dirname(file)),
  };
  const thread = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    workerData,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    // A thread that blocks between tasks never runs the finalisers that free Typst's output.
    atomics: 'disabled',
  });
  return {
    pdf: async (printout) => Buffer.from(await thread.run(orderFor(printout), { name: 'pdf' })),
    pages: async (printout) => cutPages(await thread.run(orderFor(printout), { name: 'svg' })),
    close: () => thread.destroy(),
  };
}
