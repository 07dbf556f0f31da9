import { createFilenameStem } from '@/services/watermark/exportNaming';
import { getPaperSize, getPdfSlices } from '@/services/watermark/pdfLayout';

import { loadSharp } from '../../support/node/createSharpDecoder';
import { requireHostModule } from '../../support/node/hostRealm';
import type { TestLibrary } from '../../support/openTestLibrary';
import { createJpeg, createPdf } from '../../support/testFiles';
import {
  createFlatImage,
  EXPORT_TIME,
  exportFile,
  exportFiles,
  getMean,
  openExportLibrary,
  readPixels,
} from './support';

const { PDFDocument, PDFName, PDFRawStream }: typeof import('pdf-lib') = requireHostModule('pdf-lib');

/** Returns the embedded images and, for each page, its size and text. */
async function readPdf({ adapters }: TestLibrary, bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  const images = document.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object] : []))
    .filter((stream) => stream.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .map((stream) => ({ filter: String(stream.dict.get(PDFName.of('Filter'))), bytes: stream.contents }));
  const uri = `${adapters.files.cacheUri}/received.pdf`;
  await adapters.files.writeBytes(uri, bytes);
  const reader = await adapters.pdfReader.openPdf(uri);
  if (reader === 'passwordProtected') throw new Error('The exported PDF has a password.');
  const texts: string[] = [];
  for (let page = 1; page <= reader.pageCount; page += 1) texts.push((await reader.extractText(page)).trim());
  await reader.close();
  return { images, texts, pages: document.getPages() };
}

describe('images', () => {
  test('no metadata of the original survives', async () => {
    const sharp = loadSharp();
    const exif = { IFD0: { Make: 'SecretCamera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
    const original = await createJpeg('Lease');
    const bytes = await sharp(original.bytes)
      .withExif(exif)
      .withXmp('<x:xmpmeta>SecretAuthor</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(bytes.toString('latin1')).toMatch(/SecretCamera[^]*SecretAuthor/);

    const copy = Buffer.from(await exportFile(await openExportLibrary(), { ...original, bytes }));
    const { format, exif: copyExif, xmp, iptc, orientation } = await sharp(copy).metadata();
    expect({ format, copyExif, xmp, iptc, orientation }).toEqual({ format: 'jpeg' });
    expect(copy.toString('latin1')).not.toMatch(/Secret|Exif/);
    // An embedded thumbnail would have a start-of-image marker of its own.
    expect(copy.lastIndexOf(Buffer.from([0xff, 0xd8, 0xff]))).toBe(0);
  });

  test('an image keeps its size', async () => {
    const page = await createFlatImage('white', { width: 1201, height: 803 });
    expect(await readPixels(await exportFile(await openExportLibrary(), page))).toMatchObject({
      width: 1201,
      height: 803,
    });
  });

  test('an image over 8 megapixels is scaled down to that', async () => {
    const page = await createFlatImage('white', { width: 4000, height: 3000 });
    expect(await readPixels(await exportFile(await openExportLibrary(), page))).toMatchObject({
      width: 3265,
      height: 2449,
    });
  });

  test('a PDF page is rendered at 200 dpi', async () => {
    const { width } = await readPixels(await exportFile(await openExportLibrary(), await createPdf(['Payslip'])));
    expect(width / (595.28 / 72)).toBeCloseTo(200, 0);
  });

  test('a long PDF page is not squeezed to the height of an ordinary one', async () => {
    const document = await PDFDocument.create();
    document.addPage().setSize(200, 2400);
    const file = { filename: 'receipt.pdf', mime: 'application/pdf', bytes: await document.save() };
    const { width } = await readPixels(await exportFile(await openExportLibrary(), file));
    expect(width / (200 / 72)).toBeCloseTo(200, 0);
  });

  test.each([
    ['without', []],
    ['with', [{ x: 0, y: 0, width: 0.05, height: 0.05 }]],
  ])('transparent pixels come out white %s a box', async (_, redactions) => {
    const create = { width: 400, height: 400, channels: 4, background: { r: 0, g: 0, b: 0, alpha: 0 } } as const;
    const file = { filename: 'scan.png', mime: 'image/png', bytes: await loadSharp()({ create }).png().toBuffer() };
    const copy = await readPixels(await exportFile(await openExportLibrary(), file, { redactions }));
    expect(getMean(copy.getLuminances())).toBeGreaterThan(240);
  });

  test('an image of one pixel is exported', async () => {
    const page = await createFlatImage('white', { width: 1, height: 1 });
    expect(await readPixels(await exportFile(await openExportLibrary(), page))).toMatchObject({ width: 1, height: 1 });
  });
});

describe('PDF', () => {
  test('several pages become one PDF of plain JPEGs, with no text and no blank page', async () => {
    const library = await openExportLibrary();
    const print = jest.spyOn(library.adapters.pdfPrinter, 'printToFile');
    const files = [await createPdf(['Salary 4200', 'Account 55208841']), await createJpeg('ID')];
    const [copy, ...otherCopies] = await exportFiles(library, files, { purpose: '<script>alert(1)</script>' });

    const { images, texts } = await readPdf(library, copy!.bytes);
    expect(otherCopies).toEqual([]);
    expect(library.fakes.shareSheet.shares[0]?.mime).toBe('application/pdf');
    expect(texts).toEqual(['', '', '']);
    expect(images.map((image) => image.filter)).toEqual(['/DCTDecode', '/DCTDecode', '/DCTDecode']);
    expect(print.mock.calls[0]?.[0]).not.toContain('alert(1)');
  });

  test('a page of noise, the worst case for JPEG, takes under a tenth of 10 MB', async () => {
    const library = await openExportLibrary();
    const noise = { type: 'gaussian', mean: 128, sigma: 25 } as const;
    const bytes = await loadSharp()({ create: { width: 1654, height: 2339, channels: 3, background: 'gray', noise } })
      .jpeg({ quality: 95 })
      .toBuffer();
    const copy = await exportFile(library, { filename: 'noise.jpg', mime: 'image/jpeg', bytes }, { format: 'pdf' });
    expect(copy.length).toBeLessThan(1_000_000);
  });

  test('a long screenshot is split across pages at its full width', async () => {
    const library = await openExportLibrary();
    const screenshot = await createFlatImage('white', { width: 400, height: 2300 });
    const { images, pages } = await readPdf(library, await exportFile(library, screenshot, { format: 'pdf' }));
    expect(pages).toHaveLength(3);
    for (const image of images) expect((await readPixels(image.bytes)).width).toBe(400);
  });

  test('slices overlap and span the whole image', () => {
    const slices = getPdfSlices({ width: 1170, height: 11880 });
    expect(slices[0]?.y).toBe(0);
    expect(slices.at(-1)!.y + slices.at(-1)!.height).toBe(11880);
    slices
      .slice(1)
      .forEach((slice, index) => expect(slices[index]!.y + slices[index]!.height - slice.y).toBeGreaterThan(80));
  });

  test('a PDF with a page too many is not shared', async () => {
    const library = await openExportLibrary();
    jest.spyOn(library.adapters.pdfPrinter, 'printToFile').mockResolvedValue({ pageCount: 2 });
    await expect(exportFile(library, await createJpeg('ID'), { format: 'pdf' })).rejects.toMatchObject({
      code: 'exportPdfMalformed',
    });
    expect(library.fakes.shareSheet.shares).toEqual([]);
  });

  test('the paper follows the region, and turns when every image is landscape', () => {
    const [portrait, landscape] = [
      { width: 2, height: 3 },
      { width: 3, height: 2 },
    ];
    expect(getPaperSize('DE', [portrait, landscape])).toEqual({ width: 595, height: 842 });
    expect(getPaperSize('US', [landscape])).toEqual({ width: 792, height: 612 });
  });
});

describe('filenames', () => {
  test.each([
    ['Tax 7/f: März', 'Tax 7 f März'],
    ['../../etc/passwd', 'etc passwd'],
    ['仅供租房 Müller', '仅供租房 Müller'],
    ['🏠 ?*', 'Copy'],
    ['gpj\u202E.exe', 'gpj exe'],
  ])('the purpose %j gives %j', (purpose, expectedName) => {
    expect(createFilenameStem(purpose, EXPORT_TIME)).toBe(`${expectedName} 2027-03-08`);
  });

  test('several images are numbered, and the title is not used', async () => {
    const library = await openExportLibrary();
    const copies = await exportFiles(library, [await createJpeg('Front'), await createJpeg('Back')], {
      format: 'images',
    });
    expect(copies.map((copy) => copy.filename)).toEqual([
      'For rental application only 2027-03-08 (1).jpg',
      'For rental application only 2027-03-08 (2).jpg',
    ]);
  });

  test('the longest purpose in bytes still gives distinct names', async () => {
    const files = [await createJpeg('Front'), await createJpeg('Back')];
    const copies = await exportFiles(await openExportLibrary(), files, { format: 'images', purpose: '𠮷'.repeat(60) });
    expect(copies.map((copy) => copy.filename.slice(-7))).toEqual(['(1).jpg', '(2).jpg']);
  });
});
