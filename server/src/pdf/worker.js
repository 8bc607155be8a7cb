// A thread starts with no TypeScript loader, so this one file is JavaScript, typed by comments.
import { join } from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { workerData } from 'piscina';

/** @typedef {import('./renderer').WorkerOrder} Order */

/** @type {import('./renderer').WorkerSetup} */
const { workspace, fontPaths } = workerData;
const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontPaths }] });

/**
 * `write` compiles and exports in one call: a compiled document that reaches JavaScript holds
 * its pictures until it is collected.
 * @template Output
 * @param {Order} order
 * @param {'pdf' | 'svg'} format
 * @param {(source: import('@myriaddreamin/typst-ts-node-compiler').CompileDocArgs) => Output} write
 */
function typeset({ template, json, pictures }, format, write) {
  try {
    // Typst remembers the last content of every path, so pictures reuse the same few, by rank.
    Object.values(pictures).forEach(({ buffer, byteOffset, byteLength }, rank) => {
      compiler.mapShadow(
        join(workspace, `picture-${rank}`),
        Buffer.from(buffer, byteOffset, byteLength),
      );
    });
    const inputs = { format, data: json, pictures: JSON.stringify(Object.keys(pictures)) };
    return write({ mainFilePath: join(workspace, `${template}.typ`), inputs });
  } catch (cause) {
    // Typst gives its reason as the error's code, which does not cross threads.
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (cause);
    throw new Error(message || code, { cause });
  } finally {
    // Typst would otherwise keep every picture that it has ever set.
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}

/** @param {Order} order */
export function pdf(order) {
  const options = { pdfStandard: 'a-2a', creationTimestamp: order.issuedAtSec };
  return typeset(order, 'pdf', (source) => compiler.pdf(source, options));
}

/** @param {Order} order */
export function svg(order) {
  return typeset(order, 'svg', (source) => compiler.plainSvg(source));
}
