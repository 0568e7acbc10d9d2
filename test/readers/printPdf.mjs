// Reads a PDF from standard input with pdf.js and prints its pages as JSON.
// It is a process of its own because pdf.js is an ES module, which Jest cannot load.
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';

const document = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const pages = [];
for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pages.push({
    width: page.view[2],
    height: page.view[3],
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    items: items
      .filter((item) => item.str.trim() !== '')
      .map(({ str, transform, width, height }) => ({
        text: str,
        x: transform[4],
        y: transform[5],
        width,
        height,
      })),
    links: (await page.getAnnotations()).map((annotation) => annotation.url),
  });
}
console.log(JSON.stringify(pages));
