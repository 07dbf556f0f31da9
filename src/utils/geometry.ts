export interface Size {
  width: number;
  height: number;
}

/** A rectangle with its origin at the top left, in pixels or in fractions of a page. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Scales `size` down, never up, so that it fits inside `bounds`. The result has whole pixels. */
export function shrinkToFit(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(1, bounds.width / size.width, bounds.height / size.height));
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
