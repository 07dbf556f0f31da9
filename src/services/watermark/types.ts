import type { WatermarkFormValues, WatermarkOptions } from '@/forms/watermarkForm';
import type { Rectangle, Size } from '@/utils/geometry';

import type { Part } from '../records/types';
import type { ServiceError } from '../ServiceError';

export const MAX_EXPORT_PAGE_COUNT = 30;

export type ExportFormat = NonNullable<WatermarkOptions['format']>;

/** An image, or one page of a PDF. */
export interface SourcePage {
  /** Unique within a record. */
  key: string;
  /** The position among all pages of the record. */
  index: number;
  part: Part;
  /** Starts at 1. */
  page: number;
}

/** What a record offers for export. */
export interface ExportSource {
  pages: SourcePage[];
  unavailableParts: { part: Part; error: ServiceError }[];
}

export interface PageSelection {
  partId: string;
  page: number;
  /** In fractions of the upright page, so that they hold at every zoom and output size. */
  redactions: Rectangle[];
}

/** An entry of a record's export history. */
export interface SharedCopy extends WatermarkFormValues {
  id: string;
  recordId: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  pages: PageSelection[];
}

export interface ExportRequest extends Omit<SharedCopy, 'id' | 'createdAt'> {
  /** A 32-bit integer that decides the position, spacing, tone and wave of the mark's rows. */
  seed: number;
}

export interface ImageFile extends Size {
  uri: string;
}

/** An upright copy of a page, without mark or redactions. */
export interface PageRaster extends ImageFile {
  /** The size of the upright original in pixels. For a PDF page, that of its rendering. */
  sourceSize: Size;
}

export interface ExportProgress {
  completedPageCount: number;
  /** From 0 to 1. */
  fraction: number;
  /** The images written so far. They exist until the export settles. */
  images: ImageFile[];
}

export interface MarkStyle extends Pick<WatermarkOptions, 'opacity' | 'color' | 'density' | 'isGrayscale'> {
  /** The purpose, and the date when that option is on. */
  label: string;
  seed: number;
}
