// Prints the title and pages of the PDF on standard input as JSON. pdf.js is an ES module that
// Jest cannot load, so it runs in this process of its own.
import { buffer } from 'node:stream/consumers';

import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true, verbosity: VerbosityLevel.ERRORS })
  .promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent({ disableNormalization: true });
  const { fnArray, argsArray } = await page.getOperatorList();
  pages.push({
    width,
    height,
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    items: items.map((item) => ({
      text: item.str,
      x: item.transform[4],
      baseline: height - item.transform[5],
      width: item.width,
    })),
    imageSizes: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map((operands) => ({ width: operands[1], height: operands[2] })),
  });
}
const { info } = await pdf.getMetadata();
process.stdout.write(`\n${JSON.stringify({ title: info.Title, pages })}`);
