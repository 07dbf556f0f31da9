// Points and boxes are in fractions of the page. A `Size` in those units can differ in each direction.
import type { Rectangle, Size } from '@/utils/geometry';

export interface Point {
  x: number;
  y: number;
}

/** The page is centered in its container, scaled about its center and then moved. */
export interface Viewport {
  containerSize: Size;
  pageSize: Size;
  scale: number;
  translateX: number;
  translateY: number;
}

/** What a drag changes: the box at `index`, which is a new one when `index` is the number of boxes. */
export interface BoxDrag {
  index: number;
  getBox(point: Point): Rectangle;
}

export function toPagePoint(point: Point, { containerSize, pageSize, scale, translateX, translateY }: Viewport): Point {
  return {
    x: 0.5 + (point.x - containerSize.width / 2 - translateX) / (pageSize.width * scale),
    y: 0.5 + (point.y - containerSize.height / 2 - translateY) / (pageSize.height * scale),
  };
}

function clamp(value: number, max = 1): number {
  return Math.max(0, Math.min(max, value));
}

function spanPoints(first: Point, second: Point): Rectangle {
  return {
    x: clamp(Math.min(first.x, second.x)),
    y: clamp(Math.min(first.y, second.y)),
    width: Math.abs(clamp(first.x) - clamp(second.x)),
    height: Math.abs(clamp(first.y) - clamp(second.y)),
  };
}

/** Clockwise from the top left, so the opposite corner is two further on. */
export function getCorners({ x, y, width, height }: Rectangle): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Returns the index of the box nearest to `point` within `reach`, or -1. Of several under it, the last one wins. */
export function findBoxIndex(boxes: Rectangle[], point: Point, reach: Size): number {
  const distances = boxes.map(({ x, y, width, height }) =>
    Math.hypot(
      Math.max(0, x - point.x, point.x - x - width) / reach.width,
      Math.max(0, y - point.y, point.y - y - height) / reach.height,
    ),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= 1 ? distances.lastIndexOf(minDistance) : -1;
}

function startResize(box: Rectangle, start: Point, reach: Size): BoxDrag['getBox'] | null {
  const getDistance = ({ x, y }: Point) => Math.hypot((x - start.x) / reach.width, (y - start.y) / reach.height);
  const corners = getCorners(box);
  const distances = corners.map(getDistance);
  const minDistance = Math.min(...distances);
  const cornerIndex = distances.indexOf(minDistance);
  const corner = corners[cornerIndex];
  const anchor = corners[(cornerIndex + 2) % corners.length];
  // On a small box every point is near a corner. Its middle still moves it.
  const centerDistance = getDistance({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  if (!corner || !anchor || minDistance > Math.min(1, centerDistance)) return null;
  return ({ x, y }) => spanPoints(anchor, { x: corner.x + x - start.x, y: corner.y + y - start.y });
}

/**
 * Near a corner of the selected box, a drag resizes it, and inside that box it moves it. Anywhere else it draws a new
 * box: a drag that happens to begin on another box must not pull it off what it hides.
 */
export function startBoxDrag(boxes: Rectangle[], selectedIndex: number | null, start: Point, reach: Size): BoxDrag {
  const box = selectedIndex === null ? undefined : boxes[selectedIndex];
  if (box && selectedIndex !== null) {
    const resize = startResize(box, start, reach);
    if (resize) return { index: selectedIndex, getBox: resize };
    if (start.x >= box.x && start.x <= box.x + box.width && start.y >= box.y && start.y <= box.y + box.height) {
      const getBox = ({ x, y }: Point) => ({
        ...box,
        x: clamp(box.x + x - start.x, 1 - box.width),
        y: clamp(box.y + y - start.y, 1 - box.height),
      });
      return { index: selectedIndex, getBox };
    }
  }
  return { index: boxes.length, getBox: (point) => spanPoints(start, point) };
}

/** Grows a side that is thinner than `minSize` about its middle, so that a stroke along a line of text covers it. */
export function ensureMinSize(box: Rectangle, minSize: Size): Rectangle {
  const width = clamp(Math.max(box.width, minSize.width));
  const height = clamp(Math.max(box.height, minSize.height));
  return {
    x: clamp(box.x - (width - box.width) / 2, 1 - width),
    y: clamp(box.y - (height - box.height) / 2, 1 - height),
    width,
    height,
  };
}
