import fc from 'fast-check';

import type { Rotation } from '@/device/ImageDecoder';
import { planTiles, type Tile } from '@/services/indexing/tiles';
import { combineTiles } from '@/services/indexing/wordBoxes';
import type { Rectangle, Size } from '@/utils/geometry';

const WORD_SIZE = { width: 90, height: 24 };

function rotateClockwise(frame: Rectangle, size: Size, rotation: number): Rectangle {
  if (rotation === 0) return frame;
  const rotated = { x: size.height - frame.y - frame.height, y: frame.x, width: frame.height, height: frame.width };
  return rotateClockwise(rotated, { width: size.height, height: size.width }, rotation - 90);
}

/** What a perfect recognizer reports for one word: nothing unless the tile holds all of it. */
function recognizeWord(word: Rectangle, tile: Tile, rotation: Rotation) {
  const { crop, size } = tile;
  const [x, y] = [word.x - crop.x, word.y - crop.y];
  const isInside = x >= 0 && y >= 0 && x + word.width <= crop.width && y + word.height <= crop.height;
  const [scaleX, scaleY] = [size.width / crop.width, size.height / crop.height];
  const scaled = { x: x * scaleX, y: y * scaleY, width: word.width * scaleX, height: word.height * scaleY };
  const words = [{ text: 'deposit', frame: rotateClockwise(scaled, size, rotation) }];
  return { tile, rotation, lines: isInside ? [{ text: 'deposit', words }] : [] };
}

test('a word anywhere in an image of any size, scale and rotation appears once, with its own box', () => {
  const side = fc.integer({ min: 100, max: 20_000 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const scales = fc.constantFrom(0.3, 1, 2);
  const rotations = fc.constantFrom<Rotation>(0, 90, 180, 270);
  const property = fc.property(
    side,
    side,
    fraction,
    fraction,
    scales,
    rotations,
    (width, height, u, v, scale, rotation) => {
      const x = Math.round(u * (width - WORD_SIZE.width));
      const y = Math.round(v * (height - WORD_SIZE.height));
      const tiles = planTiles({ width, height }, scale);
      const recognitions = tiles.map((tile) => recognizeWord({ x, y, ...WORD_SIZE }, tile, rotation));
      expect(combineTiles(recognitions, { width, height })).toEqual({
        text: 'deposit',
        wordBoxes: [
          {
            start: 0,
            end: 7,
            x: expect.closeTo(x / width, 4),
            y: expect.closeTo(y / height, 4),
            width: expect.closeTo(WORD_SIZE.width / width, 4),
            height: expect.closeTo(WORD_SIZE.height / height, 4),
          },
        ],
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a word without a frame keeps its text, and the offsets of the next word stay right', () => {
  const size = { width: 100, height: 100 };
  const words = [
    { text: '押金', frame: null },
    { text: '合同', frame: { x: 50, y: 10, width: 20, height: 10 } },
  ];
  const lines = [
    { text: 'Lease', words: [] },
    { text: '押金合同', words },
  ];
  const recognitions = planTiles(size, 1).map((tile) => ({ tile, rotation: 0 as const, lines }));
  expect(combineTiles(recognitions, size)).toEqual({
    text: 'Lease\n押金合同',
    wordBoxes: [{ start: 8, end: 10, x: 0.5, y: 0.1, width: 0.2, height: 0.1 }],
  });
});
