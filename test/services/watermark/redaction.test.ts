import type { Rectangle, Size } from '@/utils/geometry';

import type { FileContent } from '../../fakes/createFakePicker';
import { loadSharp } from '../../support/node/createSharpDecoder';
import { requireHostModule } from '../../support/node/hostRealm';
import { createFlatImage, exportFile, getMean, openExportLibrary, readPixels } from './support';

const { PDFDocument, degrees, rgb }: typeof import('pdf-lib') = requireHostModule('pdf-lib');

/** Its edges lie on no JPEG block boundary. */
const BOX = { x: 0.313, y: 0.417, width: 0.371, height: 0.109 };
const CORNER = { x: 0, y: 0, width: 0.2, height: 0.2 };
const MAX_BOX_LUMINANCE = 70;

/** The EXIF orientation that undoes each mirroring and clockwise rotation. */
const STORED_TRANSFORMS = [
  { orientation: 1, isMirrored: false, angle: 0 },
  { orientation: 2, isMirrored: true, angle: 0 },
  { orientation: 3, isMirrored: false, angle: 180 },
  { orientation: 4, isMirrored: true, angle: 180 },
  { orientation: 5, isMirrored: true, angle: 270 },
  { orientation: 6, isMirrored: false, angle: 270 },
  { orientation: 7, isMirrored: true, angle: 90 },
  { orientation: 8, isMirrored: false, angle: 90 },
];

interface PageOptions {
  size: Size;
  format: 'png' | 'jpeg';
  transform?: (typeof STORED_TRANSFORMS)[number];
}

/** A light page with a dark top left corner, and with `secretColor` in every pixel that lies wholly inside `BOX`. */
async function createImage(secretColor: string, { size, format, transform }: PageOptions): Promise<FileContent> {
  const sharp = loadSharp();
  const createLayer = (area: Rectangle, background: string) => {
    const [left, top] = [Math.ceil(area.x * size.width), Math.ceil(area.y * size.height)];
    const width = Math.floor((area.x + area.width) * size.width) - left;
    const height = Math.floor((area.y + area.height) * size.height) - top;
    return { input: { create: { width, height, channels: 3 as const, background } }, left, top };
  };
  const upright = await sharp({ create: { ...size, channels: 3, background: '#E8E0D0' } })
    .composite([createLayer(CORNER, '#202020'), createLayer(BOX, secretColor)])
    .png({ compressionLevel: 1 })
    .toBuffer();
  const stored = sharp(upright);
  if (transform)
    stored.flop(transform.isMirrored).rotate(transform.angle).withMetadata({ orientation: transform.orientation });
  return { filename: `page.${format}`, mime: `image/${format}`, bytes: await stored.toFormat(format).toBuffer() };
}

/** The same page as a PDF, stored turned so that `rotation` shows it upright. */
async function createPdfPage(secretColor: [number, number, number], rotation: 0 | 90): Promise<FileContent> {
  const document = await PDFDocument.create();
  const [width, height] = [300, 200];
  const page = document.addPage();
  page.setSize(rotation === 0 ? width : height, rotation === 0 ? height : width);
  page.setRotation(degrees(rotation));
  const drawArea = (area: Rectangle, color: [number, number, number]) => {
    const [x, y, areaWidth, areaHeight] = [area.x * width, area.y * height, area.width * width, area.height * height];
    const bounds =
      rotation === 0
        ? { x, y: height - y - areaHeight, width: areaWidth, height: areaHeight }
        : { x: y, y: x, width: areaHeight, height: areaWidth };
    page.drawRectangle({ ...bounds, color: rgb(...color) });
  };
  drawArea(CORNER, [0.1, 0.1, 0.1]);
  drawArea(BOX, secretColor);
  return { filename: 'page.pdf', mime: 'application/pdf', bytes: await document.save() };
}

async function expectIdenticalCopies(first: FileContent, second: FileContent): Promise<void> {
  const library = await openExportLibrary();
  const firstCopy = await exportFile(library, first, { redactions: [BOX] });
  const secondCopy = await exportFile(library, second, { redactions: [BOX] });
  expect(Buffer.compare(first.bytes, second.bytes)).not.toBe(0);
  expect(Buffer.compare(firstCopy, secondCopy)).toBe(0);
}

async function expectUprightAndCovered(file: FileContent): Promise<void> {
  const copy = await readPixels(await exportFile(await openExportLibrary(), file, { redactions: [BOX] }));
  expect(copy.width).toBeGreaterThan(copy.height);
  expect(getMean(copy.getLuminances(CORNER))).toBeLessThan(60);
  expect(copy.getLuminances(BOX).filter((value) => value > MAX_BOX_LUMINANCE + 20)).toEqual([]);
  expect(getMean(copy.getLuminances({ ...BOX, y: BOX.y + 0.2 }))).toBeGreaterThan(200);
}

describe('two originals that differ only under a box export identical bytes', () => {
  test.each<[string, PageOptions]>([
    ['PNG', { size: { width: 610, height: 410 }, format: 'png' }],
    ['JPEG', { size: { width: 610, height: 410 }, format: 'jpeg' }],
    ['JPEG stored upside down', { size: { width: 610, height: 410 }, format: 'jpeg', transform: STORED_TRANSFORMS[2] }],
    ['JPEG that is scaled down', { size: { width: 3610, height: 2410 }, format: 'jpeg' }],
  ])('for a %s', async (_, options) => {
    await expectIdenticalCopies(await createImage('#FF0000', options), await createImage('#00FFFF', options));
  });

  test('for a PDF page', async () => {
    await expectIdenticalCopies(await createPdfPage([1, 0, 0], 0), await createPdfPage([0, 1, 1], 0));
  });
});

test.each(STORED_TRANSFORMS)(
  'EXIF orientation $orientation comes out upright with its box in place',
  async (transform) => {
    await expectUprightAndCovered(
      await createImage('white', { size: { width: 610, height: 410 }, format: 'jpeg', transform }),
    );
  },
);

test('a rotated PDF page comes out upright with its box in place', async () => {
  await expectUprightAndCovered(await createPdfPage([1, 1, 1], 90));
});

test('the mark shows on a box that is as thin as a line of text', async () => {
  const line = { x: 0, y: 0.5, width: 1, height: 0.005 };
  const page = await createFlatImage('white', { width: 1500, height: 2000 });
  const copy = await readPixels(await exportFile(await openExportLibrary(), page, { redactions: [line] }));
  const luminances = copy.getLuminances(line);
  expect(luminances.filter((value) => value > 30).length / luminances.length).toBeGreaterThan(0.03);
  expect(Math.max(...luminances)).toBeLessThan(MAX_BOX_LUMINANCE);
});

test('boxes that overlap hide their intersection', async () => {
  const redactions = [BOX, { ...BOX, x: BOX.x + 0.1 }];
  const copy = await readPixels(
    await exportFile(await openExportLibrary(), await createFlatImage('white'), { redactions }),
  );
  expect(getMean(copy.getLuminances(BOX))).toBeLessThan(15);
});
