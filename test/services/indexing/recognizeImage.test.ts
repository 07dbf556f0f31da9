import type { Sharp } from 'sharp';

import type { Rectangle } from '@/utils/geometry';

import { loadSharp } from '../../support/node/createSharpDecoder';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';
import { createJpeg } from '../../support/testFiles';
import { indexFile, readPageText } from './indexingTestSupport';

const TEXT = 'Warranty for the garden shed\nPlease keep this receipt safe\nand bring it along for repairs';

async function loadDocument(): Promise<Sharp> {
  return loadSharp()((await createJpeg(TEXT)).bytes);
}

async function indexImage(library: TestLibrary, image: Sharp) {
  return indexFile(library, {
    filename: 'image.jpg',
    mime: 'image/jpeg',
    bytes: new Uint8Array(await image.toBuffer()),
  });
}

/** Returns the center of each occurrence of `word`, in fractions of the page. */
async function findWordCenters(
  library: TestLibrary,
  image: Sharp,
  word: string,
): Promise<Pick<Rectangle, 'x' | 'y'>[]> {
  const { text, wordBoxes } = await library.services.indexing.getWordBoxes(await indexImage(library, image), 1);
  return (wordBoxes ?? [])
    .filter(({ start, end }) => text.slice(start, end) === word)
    .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 }));
}

function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 1.5), y: expect.closeTo(y, 1.5) };
}

// In the upright 800 x 600 image, "Warranty" is centered on (130, 69).
const [WORD_X, WORD_Y] = [130 / 800, 69 / 600];

test.each([
  [0, WORD_X, WORD_Y],
  [90, 1 - WORD_Y, WORD_X],
  [180, 1 - WORD_X, 1 - WORD_Y],
  [270, WORD_Y, 1 - WORD_X],
])('a scan turned by %i degrees is read, with each box on its word', async (degrees, x, y) => {
  const library = await openTestLibrary({ recognition: 'tesseract' });
  const image = (await loadDocument()).rotate(degrees);
  expect(await findWordCenters(library, image, 'Warranty')).toEqual([matchPoint(x, y)]);
});

test('boxes follow the EXIF orientation in which a photo is displayed', async () => {
  const library = await openTestLibrary({ recognition: 'tesseract' });
  const image = (await loadDocument()).rotate(270).withMetadata({ orientation: 6 });
  expect(await findWordCenters(library, image, 'Warranty')).toEqual([matchPoint(WORD_X, WORD_Y)]);
});

test('black text on transparent black pixels is read', async () => {
  const library = await openTestLibrary({ recognition: 'tesseract' });
  const alpha = await (await loadDocument()).negate().extractChannel(0).png().toBuffer();
  const black = loadSharp()({ create: { width: 800, height: 600, channels: 3, background: 'black' } });
  const part = await indexImage(library, black.joinChannel(alpha).png());
  expect(await readPageText(library, part.id)).toBe(TEXT);
});

test('a long screenshot has each word once, at its own height', async () => {
  const library = await openTestLibrary({ recognition: 'tesseract' });
  const height = 9000;
  const tops = [0, 2200, 2400, 4400, 8400];
  const input = await (await loadDocument()).extract({ left: 0, top: 0, width: 800, height: 200 }).toBuffer();
  const image = loadSharp()({ create: { width: 800, height, channels: 3, background: 'white' } })
    .composite(tops.map((top) => ({ input, left: 0, top })))
    .jpeg();
  const centers = await findWordCenters(library, image, 'Warranty');
  expect(centers.map(({ y }) => y * height)).toEqual(tops.map((top) => expect.closeTo(top + 69, -1.3)));
});

test('legible upright text is recognized once', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.defaultResult = TEXT;
  await indexImage(library, await loadDocument());
  expect(library.fakes.recognizer.calls).toHaveLength(1);
});

test('a rotation that reads only slightly better does not replace the upright text', async () => {
  const library = await openTestLibrary();
  library.fakes.recognizer.enqueueResult('x = y + z | upright formula q1 w2 e3 r4');
  library.fakes.recognizer.defaultResult = 'x = y + z | sideways formula q1 w2 e3 r4';
  const part = await indexImage(library, await loadDocument());
  expect(await readPageText(library, part.id)).toContain('upright');
});

test('small text is read again enlarged, and the words of both readings are kept', async () => {
  const library = await openTestLibrary();
  const createLine = (words: string[], scale: number) => ({
    text: words.join(' '),
    words: words.map((text, index) => ({
      text,
      frame: { x: index * 100 * scale, y: 60 * scale, width: 80 * scale, height: 17 * scale },
    })),
  });
  library.fakes.recognizer.enqueueResult([createLine(['Total', '73.55', 'paid'], 1)]);
  library.fakes.recognizer.enqueueResult([createLine(['Total', '13.55', 'paid', 'today'], 2)]);
  const part = await indexImage(library, await loadDocument());
  const { text, wordBoxes } = await library.services.indexing.getWordBoxes(part, 1);
  expect(text).toBe('Total 13.55 paid today\n73.55');
  expect(wordBoxes?.[1]).toMatchObject({ x: 0.125, y: 0.1 });
  expect(wordBoxes?.at(-1)).toMatchObject({ x: 0.125, y: 0.1, start: 23, end: 28 });
});
