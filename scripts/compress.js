import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

/** Puts a Brotli copy beside each file of code in `dist`, which the server sends in its place. */
export function compressCode(dist) {
  const files = readdirSync(dist, { recursive: true })
    .filter((name) => /\.(js|css|wasm|ico)$/.test(name))
    .map((name) => join(dist, name));
  const compress = async (file) =>
    writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
  return Promise.all(files.map(compress));
}
