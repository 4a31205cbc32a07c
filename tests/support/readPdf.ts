import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Parses with pdf.js. Returns `{ title, pages: [{ width, height, text, items, imageSizes }] }`. */
export function readPdf(bytes: Uint8Array) {
  const output = execFileSync(process.execPath, [path.join(__dirname, 'printPdfContents.mjs')], {
    input: bytes,
    encoding: 'utf8',
  });
  // pdf.js can print warnings about optional packages first.
  return JSON.parse(output.slice(output.lastIndexOf('\n')));
}
