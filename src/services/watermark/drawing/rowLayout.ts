import type { SkPoint } from '@shopify/react-native-skia';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import tokens from '@/theme/tokens.json';
import type { Size } from '@/utils/geometry';

import type { MarkStyle } from '../types';

// Every length in this file is in em of the mark's text.
const ANGLE = (tokens.watermark.rotationDegrees * Math.PI) / 180;
const COSINE = Math.cos(ANGLE);
const SINE = Math.sin(ANGLE);

type Range = readonly [min: number, max: number];
const PITCH_FACTOR: Range = [0.88, 1.12];
const STRETCH: Range = [0.94, 1.06];
const TONE: Range = [0.93, 1.07];
const WAVE_AMPLITUDE: Range = [0.1, 0.18];
const WAVELENGTH: Range = [11, 16];
/** The row pitch in the tokens is that of a single line of this height. */
const SINGLE_LINE_HEIGHT = 1.25;
/** With fewer, the lightest density would leave whole fields of a card unmarked. */
const MIN_ROW_COUNT = 7;

export interface MarkRow {
  /** The span of the row that crosses the page. */
  start: number;
  end: number;
  /** Where along the row a repeat of the stamp begins. */
  offset: number;
  /** A factor for the stamp's width. */
  stretch: number;
  /** A factor for the opacity. */
  tone: number;
  /** Returns the point of the page that lies `along` the row and `across` it, down from its top edge. */
  getPagePoint(along: number, across: number): SkPoint;
}

/** Returns where a row at distance `top` from the origin enters and leaves the page, grown by `margin`. */
function clipRow(top: number, { width, height }: Size, margin: number): Pick<MarkRow, 'start' | 'end'> {
  const horizontal = [-margin, width + margin].map((x) => (x + top * SINE) / COSINE);
  const vertical = [-margin, height + margin].map((y) => (y - top * COSINE) / SINE);
  return {
    start: Math.max(Math.min(...horizontal), Math.min(...vertical)),
    end: Math.min(Math.max(...horizontal), Math.max(...vertical)),
  };
}

/** Lays diagonal rows over the whole page. The same seed gives the same rows at any resolution. */
export function layOutRows(page: Size, stamp: Size, { density, seed }: Pick<MarkStyle, 'density' | 'seed'>): MarkRow[] {
  const generator = mersenne(seed);
  const pick = ([min, max]: Range) => min + uniformFloat64(generator) * (max - min);
  const lastTop = page.height * COSINE - page.width * SINE;
  const singleLinePitch = Math.min(tokens.watermark.rowPitchToFontSizeRatio[density], lastTop / MIN_ROW_COUNT);
  const pitch = singleLinePitch + stamp.height - SINGLE_LINE_HEIGHT;

  function createRow(top: number): MarkRow {
    const amplitude = pick(WAVE_AMPLITUDE);
    const frequency = (2 * Math.PI) / pick(WAVELENGTH);
    const phase = pick([0, 2 * Math.PI]);
    return {
      ...clipRow(top, page, stamp.height + amplitude),
      offset: pick([0, stamp.width]),
      stretch: pick(STRETCH),
      tone: pick(TONE),
      getPagePoint(along, across) {
        const distance = top + across + amplitude * Math.sin(along * frequency + phase);
        return { x: along * COSINE - distance * SINE, y: along * SINE + distance * COSINE };
      },
    };
  }

  const rows: MarkRow[] = [];
  for (let top = pick([-pitch / 2, pitch / 2]); top < lastTop; top += pitch * pick(PITCH_FACTOR)) {
    rows.push(createRow(top));
  }
  return rows.filter((row) => row.start < row.end);
}
