import { extractImages, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

/** Each picture's box as it is drawn, in points from the page's bottom left. */
async function placedImages(page) {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const saved = [];
  const images = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operation, index) => {
    const values = argsArray[index];
    if (operation === OPS.save) saved.push(matrix);
    if (operation === OPS.restore) matrix = saved.pop();
    if (operation === OPS.transform) matrix = Util.transform(matrix, values);
    if (operation === OPS.paintImageXObject) {
      const [width, , , height, x, y] = matrix;
      images.push({ x, y, width, height, pixels: { width: values[1], height: values[2] } });
    }
  });
  return images;
}

async function readPage(document, number: number) {
  const page = await document.getPage(number);
  const { items } = await page.getTextContent();
  const pieces = items
    .filter(({ str }) => str.trim())
    .map(({ str, width, transform }) => ({ text: str, x: transform[4], y: transform[5], width }));
  return {
    pieces,
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    links: (await page.getAnnotations()).map(({ url }) => url),
    images: () => placedImages(page),
    pixels: () => extractImages(document, number),
  };
}

/** A PDF as a reader sees it. */
export async function readPdf(bytes: Uint8Array) {
  const document = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true });
  const pages = await Promise.all(
    Array.from({ length: document.numPages }, (_, index) => readPage(document, index + 1)),
  );
  return {
    bytes: Buffer.from(bytes),
    document,
    pages,
    text: pages.map(({ text }) => text).join(' '),
    links: pages.flatMap(({ links }) => links),
    images: async () => (await Promise.all(pages.map((page) => page.images()))).flat(),
  };
}
