// Writes a .br and a .gz sibling of each compressible file in the web export, for the server to send.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(filePath) {
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}

const fileNames = await readdir(EXPORT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter(fileName => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map(fileName => compressFile(path.join(EXPORT_DIRECTORY, fileName))),
);
