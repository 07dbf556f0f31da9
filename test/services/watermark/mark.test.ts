import { MARK_COLORS, OPACITY } from '@/forms/watermarkForm';

import type { FileContent } from '../../fakes/createFakePicker';
import { loadSharp } from '../../support/node/createSharpDecoder';
import { readSpecimen } from '../../support/testFiles';
import {
  createFlatImage,
  exportFile,
  getChangedShare,
  openExportLibrary,
  readPixels,
  type ExportInput,
} from './support';

const GRID_SIZE = 5;
const MIN_MARKED_SHARE = 0.01;
const CELLS = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
  x: (index % GRID_SIZE) / GRID_SIZE,
  y: Math.floor(index / GRID_SIZE) / GRID_SIZE,
  width: 1 / GRID_SIZE,
  height: 1 / GRID_SIZE,
}));

async function exportPage(file: FileContent, input?: ExportInput): Promise<Uint8Array> {
  return exportFile(await openExportLibrary(), file, input);
}

async function findUnmarkedCells(file: FileContent, input?: ExportInput) {
  const original = await readPixels(file.bytes);
  const copy = await readPixels(await exportPage(file, input));
  return CELLS.filter((cell) => getChangedShare(original, copy, cell) < MIN_MARKED_SHARE);
}

async function createPhoto(filename: string): Promise<FileContent> {
  const file = readSpecimen(filename);
  return { ...file, bytes: await loadSharp()(file.bytes).resize(600).jpeg({ quality: 95 }).toBuffer() };
}

describe('every cell of a 5 x 5 grid carries the mark', () => {
  const backgrounds = ['white', 'black', '#808080', '#00605A'];
  test.each(backgrounds.flatMap((background) => MARK_COLORS.map((color) => [color, background] as const)))(
    'in %s on a page of %s',
    async (color, background) => {
      expect(await findUnmarkedCells(await createFlatImage(background), { color })).toEqual([]);
    },
  );

  test.each(['lease-photo.jpg', 'id-card-front.jpg', 'membership-card-dark.jpg'])(
    'on the photo %s',
    async (filename) => {
      expect(await findUnmarkedCells(await createPhoto(filename))).toEqual([]);
    },
  );

  test.each([
    ['one character', 'A'],
    ['60 wide characters', '租'.repeat(60)],
    ['60 letters without a space', 'W'.repeat(60)],
  ])('with a purpose of %s', async (_, purpose) => {
    expect(await findUnmarkedCells(await createFlatImage('white'), { purpose, hasDate: false })).toEqual([]);
  });

  test('on a panorama', async () => {
    expect(await findUnmarkedCells(await createFlatImage('white', { width: 2400, height: 400 }))).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5])('on a card at the lightest density, with seed %i', async (seed) => {
    const card = await createFlatImage('white', { width: 800, height: 504 });
    expect(await findUnmarkedCells(card, { density: 'light', seed })).toEqual([]);
  });
});

test('the lowest opacity still leaves a visible mark', async () => {
  const page = await createFlatImage('white');
  const copy = await readPixels(await exportPage(page, { opacity: OPACITY.min }));
  expect(getChangedShare(await readPixels(page.bytes), copy)).toBeGreaterThan(0.03);
});

test('a denser mark covers more of the page', async () => {
  const page = await createFlatImage('white');
  const getShare = async (density: 'light' | 'dense') =>
    getChangedShare(await readPixels(page.bytes), await readPixels(await exportPage(page, { density })));
  expect(await getShare('dense')).toBeGreaterThan(1.5 * (await getShare('light')));
});

test('two seeds put the mark on mostly different pixels', async () => {
  const page = await createFlatImage('white');
  const first = await readPixels(await exportPage(page, { seed: 1 }));
  const second = await readPixels(await exportPage(page, { seed: 2 }));
  expect(getChangedShare(first, second)).toBeGreaterThan(1.3 * getChangedShare(first, await readPixels(page.bytes)));
});

test('the mark has the same layout at two resolutions', async () => {
  const exportAtWidth = async (width: number) => {
    const bytes = await exportPage(await createFlatImage('white', { width, height: width * 1.4 }));
    return readPixels(await loadSharp()(bytes).resize(400).toBuffer());
  };
  expect(getChangedShare(await exportAtWidth(600), await exportAtWidth(1500))).toBeLessThan(0.005);
});

test('the date is part of the mark only while its option is on', async () => {
  const library = await openExportLibrary();
  const page = await createFlatImage('white');
  const exportTwoDaysApart = async (hasDate: boolean) => {
    const first = await exportFile(library, page, { hasDate });
    library.fakes.system.advanceTime(2 * 24 * 60 * 60_000);
    return Buffer.compare(first, await exportFile(library, page, { hasDate }));
  };
  expect(await exportTwoDaysApart(true)).not.toBe(0);
  expect(await exportTwoDaysApart(false)).toBe(0);
});

// Every missing glyph is the same box, so two texts of equal length would give the same bytes.
test.each([
  ['Chinese', '仅供租房', '银行专用'],
  ['Arabic', 'للإيجار', 'للمصارف'],
  ['emoji', '🏠🔑', '🏦💳'],
  ['accented Latin', 'üßł', 'éñč'],
])('%s is drawn with its own glyphs', async (_, firstPurpose, secondPurpose) => {
  const page = await createFlatImage('white');
  const first = await readPixels(await exportPage(page, { purpose: firstPurpose, hasDate: false }));
  const second = await readPixels(await exportPage(page, { purpose: secondPurpose, hasDate: false }));
  expect(getChangedShare(first, second)).toBeGreaterThan(0.005);
});

test('grayscale takes the color out of the page', async () => {
  const bytes = await exportPage(await createFlatImage('#E02020'), { isGrayscale: true, color: 'black' });
  const means = (await loadSharp()(bytes).stats()).channels.map((channel) => channel.mean);
  expect(Math.max(...means) - Math.min(...means)).toBeLessThan(2);
});
