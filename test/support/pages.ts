import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

import type { Person } from './person';

const pathOf = (url: string) => url.replaceAll('&amp;', '&').replace(/^https?:\/\/[^/]+/, '');

/** One of the server's pages, as a crawler that runs no script reads it. */
export async function readPage(reader: Person, path: string, headers = {}) {
  const reply = await reader.send('GET', path, undefined, headers);
  const html: string = reply.body.toString();
  const tags = [...html.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)"/g)];
  const openGraph = Object.fromEntries(tags.map(([, name, content]) => [name, content]));
  return {
    ...reply,
    html,
    openGraph,
    picturePath: pathOf(openGraph.image ?? ''),
    text: html.replace(/^.*<body>|<[^>]+>/gs, ' ').replace(/\s+/g, ' '),
    links: [...html.matchAll(/<a\s[^>]*href="([^"]*)"/g)].map(([, href]) => href),
    assets: [...new Set(html.match(/\/static\/[\w./]+/g))],
  };
}

let pdfium: Promise<PDFiumLibrary> | undefined;

/** A PDF as a printer draws it. */
export async function printPdf(pdf: Buffer) {
  const document = await (await (pdfium ??= PDFiumLibrary.init())).loadDocument(pdf);
  const pages = document.getPageCount();
  const text = document.getPage(0).getText().replace(/\s+/g, ' ');
  const { data, width, height, originalWidth, originalHeight } = await document
    .getPage(0)
    .render({ scale: 3, render: 'bitmap' });
  document.destroy();

  return {
    pages,
    text,
    points: { width: originalWidth, height: originalHeight },
    /** What a camera reads when held over this part of the sheet, in fractions of its sides. */
    async scan(left: number, top: number, right: number, bottom: number) {
      const view = {
        left: Math.floor(left * width),
        top: Math.floor(top * height),
        width: Math.floor((right - left) * width),
        height: Math.floor((bottom - top) * height),
      };
      const pixels = await sharp(data, { raw: { width, height, channels: 4 } })
        .extract(view)
        .toBuffer();
      return jsQR(new Uint8ClampedArray(pixels), view.width, view.height)?.data;
    },
  };
}
