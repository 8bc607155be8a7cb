import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import QRCode from 'qrcode';

const { resolve } = createRequire(import.meta.url);

/** One of the app's Lucide icons, as the SVG that a template's `icon` colours. */
export function iconDrawing(name: string): Promise<string> {
  return readFile(resolve(`lucide-static/icons/${name}.svg`), 'utf8');
}

export function qrDrawing(url: string): Promise<string> {
  return QRCode.toString(url, { type: 'svg', margin: 0 });
}
