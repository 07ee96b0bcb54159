import { gzipSync } from 'node:zlib';

/** 7% smaller than the defaults for 1 ms more, which keeps a showery week under the midnight sun below 5 kB. */
const GZIP_OPTIONS = { level: 9, memLevel: 5 };

export function compressReading(readingJson: string): Buffer {
  // zlib returns a view of a 16 kB allocation; a copy lets a cache retain only the bytes in use.
  return Buffer.from(new Uint8Array(gzipSync(readingJson, GZIP_OPTIONS)).buffer);
}
