// The parts of SQLite's file format that scrubbing reads: https://www.sqlite.org/fileformat2.html

export const DATABASE_HEADER_SIZE = 100;
export const LOG_HEADER_SIZE = 32;
export const FRAME_HEADER_SIZE = 24;

/**
 * An overflow or freelist page starts with a 32-bit page number. Up to this page count (128 GiB), the first byte of
 * that number is 0 or 1, and so never the type of a B-tree page.
 */
export const MAX_PAGE_COUNT = 2 ** 25 - 1;

const PAGE_SIZE_OFFSET = 16;

/** Interior index, interior table, leaf index and leaf table pages. */
const HEADER_SIZE_BY_PAGE_TYPE: Record<number, number> = { 0x02: 12, 0x05: 12, 0x0a: 8, 0x0d: 8 };
const CELL_COUNT_OFFSET = 3;
const CELL_CONTENT_START_OFFSET = 5;
const CELL_POINTER_SIZE = 2;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function parsePageSize(databaseHeader: Uint8Array): number {
  return createView(databaseHeader).getUint16(PAGE_SIZE_OFFSET);
}

/** Splits a frame of the write-ahead log. Page numbers start at 1. */
export function parseFrame(frame: Uint8Array): { pageNumber: number; page: Uint8Array } {
  return { pageNumber: createView(frame).getUint32(0), page: frame.subarray(FRAME_HEADER_SIZE) };
}

/**
 * Returns the unallocated region of a B-tree page, between its cell pointers and its cells, unless that is all zeros.
 * Returns null for any other page, including page 1, which starts with the file header and holds only the schema.
 */
export function findStaleRegion(page: Uint8Array): { start: number; end: number } | null {
  const headerSize = HEADER_SIZE_BY_PAGE_TYPE[page[0] ?? 0];
  if (headerSize === undefined) return null;
  const view = createView(page);
  const start = headerSize + CELL_POINTER_SIZE * view.getUint16(CELL_COUNT_OFFSET);
  const end = view.getUint16(CELL_CONTENT_START_OFFSET);
  const isHeaderValid = end <= page.length;
  return isHeaderValid && page.subarray(start, end).some((byte) => byte !== 0) ? { start, end } : null;
}
