// A thread starts with no TypeScript loader, so this one file is JavaScript, typed by comments.
import { join } from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { workerData } from 'piscina';

/** @type {import('./renderer').WorkerSetup} */
const { workspace, fontPaths } = workerData;
const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontPaths }] });

/** @typedef {import('./renderer').WorkerOrder} Order */

/**
 * @template Output
 * @param {Order} order
 * @param {(document: import('@myriaddreamin/typst-ts-node-compiler').NodeTypstDocument) => Output} write
 */
function typeset({ template, json, pictures }, write) {
  try {
    for (const [name, { buffer, byteOffset, byteLength }] of Object.entries(pictures)) {
      compiler.mapShadow(
        join(workspace, 'pictures', name),
        Buffer.from(buffer, byteOffset, byteLength),
      );
    }
    const compiled = compiler.compile({
      mainFilePath: join(workspace, `${template}.typ`),
      inputs: { data: json },
    });
    const document = compiled.result;
    if (document) return write(document);
    throw new Error(
      compiled
        .takeDiagnostics()
        ?.shortDiagnostics.map(({ message }) => message)
        .join('; '),
    );
  } finally {
    // Typst would otherwise keep every picture that it has ever set.
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}

/** @param {Order} order */
export function pdf(order) {
  return typeset(order, (document) =>
    compiler.pdf(document, { pdfStandard: 'a-2a', creationTimestamp: order.issuedAtSec }),
  );
}

/** @param {Order} order */
export function drawing(order) {
  return typeset(order, (document) => ({
    svg: compiler.plainSvg(document),
    pageCount: document.numOfPages,
  }));
}
