import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import mime from 'mime';

import type { FileContent } from '../fakes/createFakePicker';
import { requireHostModule } from './node/hostRealm';
import { loadSharp } from './node/createSharpDecoder';

const FONT_PATH = requireHostModule.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
const MARGIN = 50;

export function createTextFile(text: string, filename = 'note.txt'): FileContent {
  return { filename, mime: 'text/plain', bytes: new TextEncoder().encode(text) };
}

/** Creates a white image that shows `text` in black at its top left. */
export async function createJpeg(
  text: string,
  { filename = 'photo.jpg', width = 800, height = 600 } = {},
): Promise<FileContent> {
  const sharp = loadSharp();
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  if (text.trim()) {
    const markup = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const input = {
      text: { text: markup, font: 'Roboto 40', fontfile: FONT_PATH, width: width - 2 * MARGIN, rgba: true },
    };
    image.composite([{ input, left: MARGIN, top: MARGIN }]);
  }
  return { filename, mime: 'image/jpeg', bytes: new Uint8Array(await image.jpeg({ quality: 90 }).toBuffer()) };
}

/** Creates an A4 PDF. A string becomes a page of embedded Latin text, and a JPEG becomes a scanned page. */
export async function createPdf(pages: (string | FileContent)[], filename = 'document.pdf'): Promise<FileContent> {
  const { PDFDocument }: typeof import('pdf-lib') = requireHostModule('pdf-lib');
  const document = await PDFDocument.create();
  for (const content of pages) {
    const page = document.addPage();
    const { width, height } = page.getSize();
    if (typeof content === 'string') {
      page.drawText(content, { x: MARGIN, y: height - MARGIN, size: 14, maxWidth: width - 2 * MARGIN });
    } else {
      const image = await document.embedJpg(content.bytes);
      const size = image.scaleToFit(width, height);
      page.drawImage(image, { x: 0, y: height - size.height, ...size });
    }
  }
  return { filename, mime: 'application/pdf', bytes: await document.save() };
}

export function readTestFile(path: string): FileContent {
  return { filename: basename(path), mime: mime.getType(path), bytes: new Uint8Array(readFileSync(path)) };
}

/** Reads one of the fictional documents in dev/specimens. */
export function readSpecimen(filename: string): FileContent {
  return readTestFile(join(__dirname, '../../dev/specimens', filename));
}
