import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

/** Reads a JSON file that a dependency ships, without keeping it in the module cache. */
export async function readBundled<Content>(file: string): Promise<Content> {
  return JSON.parse(await readFile(createRequire(import.meta.url).resolve(file), 'utf8')) as Content;
}
