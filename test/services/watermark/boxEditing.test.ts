import fc from 'fast-check';

import { ensureMinSize, findBoxIndex, startBoxDrag, toPagePoint } from '@/services/watermark/boxEditing';
import type { Rectangle } from '@/utils/geometry';

const BOX = { x: 0.2, y: 0.2, width: 0.4, height: 0.2 };
const REACH = { width: 0.05, height: 0.05 };

function approximate(box: Rectangle) {
  return Object.fromEntries(Object.entries(box).map(([name, value]) => [name, expect.closeTo(value, 6)]));
}

function drag(selectedIndex: number | null, [x, y]: [number, number], [toX, toY]: [number, number]) {
  const { index, getBox } = startBoxDrag([BOX], selectedIndex, { x, y }, REACH);
  return { index, box: getBox({ x: toX, y: toY }) };
}

test('a drag draws a new box in any direction', () => {
  expect(drag(null, [0.9, 0.9], [0.7, 0.6])).toEqual({
    index: 1,
    box: approximate({ x: 0.7, y: 0.6, width: 0.2, height: 0.3 }),
  });
});

test('a drag inside the selected box moves it', () => {
  expect(drag(0, [0.4, 0.3], [0.5, 0.6])).toEqual({ index: 0, box: approximate({ ...BOX, x: 0.3, y: 0.5 }) });
});

test('a drag inside a box that is not selected leaves it in place', () => {
  expect(drag(null, [0.4, 0.3], [0.5, 0.6]).index).toBe(1);
});

test('a drag near a corner resizes the selected box without a jump', () => {
  expect(drag(0, [0.62, 0.41], [0.72, 0.51])).toEqual({
    index: 0,
    box: approximate({ ...BOX, width: 0.5, height: 0.3 }),
  });
});

test('no drag takes a box off the page', () => {
  const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
  const point = fc.tuple(coordinate, coordinate);
  const start = fc.oneof(point, fc.constantFrom<[number, number]>([0.4, 0.3], [0.2, 0.2]));
  fc.assert(
    fc.property(start, point, (from, to) => {
      const { x, y, width, height } = ensureMinSize(drag(0, from, to).box, REACH);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
    }),
    { seed: 1 },
  );
});

test('a stroke becomes a box centered on it', () => {
  expect(ensureMinSize({ x: 0.2, y: 0.5, width: 0.3, height: 0 }, REACH)).toEqual(
    approximate({ x: 0.2, y: 0.475, width: 0.3, height: 0.05 }),
  );
});

test('a tap finds the nearest box within reach', () => {
  const boxes = [BOX, { ...BOX, y: 0.44 }];
  expect([0.41, 0.43, 0.9].map((y) => findBoxIndex(boxes, { x: 0.3, y }, REACH))).toEqual([0, 1, -1]);
});

test('a point on screen maps to the same content at any zoom', () => {
  const sizes = { containerSize: { width: 400, height: 400 }, pageSize: { width: 200, height: 100 } };
  expect(toPagePoint({ x: 150, y: 225 }, { ...sizes, scale: 1, translateX: 0, translateY: 0 })).toEqual({
    x: 0.25,
    y: 0.75,
  });
  expect(toPagePoint({ x: 100, y: 260 }, { ...sizes, scale: 4, translateX: 100, translateY: -40 })).toEqual({
    x: 0.25,
    y: 0.75,
  });
});
