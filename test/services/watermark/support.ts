import { basename } from 'node:path';

import { DEFAULT_WATERMARK_OPTIONS, type WatermarkOptions } from '@/forms/watermarkForm';
import type { PageText, RecordDetail } from '@/services/records/types';
import type { ExportRequest } from '@/services/watermark/types';
import type { Rectangle, Size } from '@/utils/geometry';

import type { FileContent } from '../../fakes/createFakePicker';
import type { SharedFile } from '../../fakes/createFakeShareSheet';
import type { NodeAdapters } from '../../support/createNodeAdapters';
import { listFilesBelow } from '../../support/libraryFiles';
import { loadSharp } from '../../support/node/createSharpDecoder';
import { openTestLibrary, type TestLibrary } from '../../support/openTestLibrary';

export const EXPORT_TIME = new Date(2027, 2, 8, 12).getTime();
export const PURPOSE = 'For rental application only';
const CHARACTER_WIDTH = 0.01;
const LINE_PITCH = 0.05;

export interface ExportInput extends Partial<WatermarkOptions> {
  purpose?: string;
  seed?: number;
  /** Applied to every page. */
  redactions?: Rectangle[];
}

/** The date is part of the mark, so the clock is set. */
export async function openExportLibrary(): Promise<TestLibrary> {
  const library = await openTestLibrary({ hasFullAccess: true, isStarted: false });
  library.fakes.system.setTime(EXPORT_TIME);
  return library;
}

/** Requests every page of `record`. */
export function createRequest(record: RecordDetail, input: ExportInput = {}): ExportRequest {
  const { purpose = PURPOSE, seed = 1, redactions = [], ...options } = input;
  const pages = record.parts.flatMap((part) =>
    Array.from({ length: part.pageCount ?? 1 }, (_, index) => ({ partId: part.id, page: index + 1, redactions })),
  );
  return { recordId: record.id, purpose, options: { ...DEFAULT_WATERMARK_OPTIONS, ...options }, pages, seed };
}

/** Saves `files` as a record, exports it and returns what the share sheet received. */
export async function exportFiles(
  library: TestLibrary,
  files: FileContent[],
  input?: ExportInput,
): Promise<SharedFile[]> {
  const record = await library.saveRecord({ title: 'Passport PX7305214', files });
  await library.services.watermark.shareCopy(createRequest(record, input));
  return library.fakes.shareSheet.shares.at(-1)?.files ?? [];
}

export async function exportFile(library: TestLibrary, file: FileContent, input?: ExportInput): Promise<Uint8Array> {
  const [copy] = await exportFiles(library, [file], input);
  if (!copy) throw new Error('The share sheet received no file.');
  return copy.bytes;
}

export function listCacheFiles({ files }: NodeAdapters): string[] {
  return listFilesBelow(files.cacheUri).map((path) => basename(path));
}

export async function createFlatImage(
  background: string,
  size: Size = { width: 500, height: 700 },
): Promise<FileContent> {
  const bytes = await loadSharp()({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { filename: 'page.jpg', mime: 'image/jpeg', bytes };
}

/** Lays `lines` out in a fixed-width font, so that a run of spaces is a gap between columns. */
export function createPageText(...lines: string[]): PageText {
  let lineStart = 0;
  const wordBoxes = lines.flatMap((line, lineIndex) => {
    const boxes = [...line.matchAll(/\S+/g)].map(({ index, 0: word }) => ({
      start: lineStart + index,
      end: lineStart + index + word.length,
      x: 0.1 + index * CHARACTER_WIDTH,
      y: 0.1 + lineIndex * LINE_PITCH,
      width: word.length * CHARACTER_WIDTH,
      height: 0.02,
    }));
    lineStart += line.length + 1;
    return boxes;
  });
  return { page: 1, text: lines.join('\n'), wordBoxes };
}

export interface Pixels extends Size {
  /** Returns the luminance (0 to 255) of each pixel inside `area`, which is in fractions of the image. */
  getLuminances(area?: Rectangle): number[];
}

/** Reads the stored pixels, ignoring any EXIF orientation. */
export async function readPixels(bytes: Uint8Array): Promise<Pixels> {
  const { data, info } = await loadSharp()(bytes).grayscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return {
    width,
    height,
    getLuminances(area = { x: 0, y: 0, width: 1, height: 1 }) {
      const [left, right] = [area.x, area.x + area.width].map((x) => Math.round(x * width));
      const top = Math.round(area.y * height);
      const rows = Array.from({ length: Math.round((area.y + area.height) * height) - top }, (_, index) => top + index);
      return rows.flatMap((row) => Array.from(data.subarray(row * width + left!, row * width + right!)));
    },
  };
}

/** Returns the share of pixels in `area` whose luminance differs plainly between the two images. */
export function getChangedShare(first: Pixels, second: Pixels, area?: Rectangle): number {
  const secondValues = second.getLuminances(area);
  const changedValues = first
    .getLuminances(area)
    .filter((value, index) => Math.abs(value - secondValues[index]!) >= 20);
  return changedValues.length / secondValues.length;
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
