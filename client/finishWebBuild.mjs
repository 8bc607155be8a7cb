import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const folder = 'dist';

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
  // Fonts are exported under assets/…/node_modules, which Workbox skips by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 12 * 2 ** 20,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  swDest: path.join(folder, 'service-worker.js'),
  importScripts: ['/alerts.js'],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // Only the field's screens open offline. The server's own pages must never get the app.
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [
    /^\/(today|jobs|sync|inbox|profile|my-history|my-map|sites|sign-in)?([/?]|$)/,
  ],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

// Brotli's top quality takes twenty times as long, for a few per cent.
const encoders = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [suffix, encode] of Object.entries(encoders))
    await writeFile(`${file}.${suffix}`, await encode(bytes));
}

const names = await readdir(folder, { recursive: true });
await Promise.all(
  names
    .filter((name) => /\.(js|css|ttf)$/.test(name))
    .map((name) => precompress(path.join(folder, name))),
);
