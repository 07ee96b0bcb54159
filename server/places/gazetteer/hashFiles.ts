import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Identifies the content of source files, so that data derived from them is rebuilt after a package update. */
export async function hashFiles(paths: readonly string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(await readFile(path));
  return hash.digest('hex');
}
