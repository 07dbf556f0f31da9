import type { Rectangle, Size } from '@/utils/geometry';

import type { Reminder } from '../reminders/types';

export const CATEGORY_COLORS = ['teal', 'blue', 'sand', 'violet', 'rose', 'green', 'clay', 'slate'] as const;
export type CategoryColor = (typeof CATEGORY_COLORS)[number];

export interface Category {
  id: string;
  name: string;
  color: CategoryColor;
}

export type PartKind = 'image' | 'pdf' | 'audio' | 'video' | 'text' | 'file';
export type IndexState = 'notApplicable' | 'pending' | 'processing' | 'done' | 'failed';
export type SyncState = 'local' | 'pending' | 'synced' | 'error';

/** What every phone knows about a part. It never changes for a given id. */
export interface PartContent {
  id: string;
  kind: PartKind;
  filename: string;
  mime: string;
  sizeBytes: number;
  sha256: string;
}

export interface PartPreview {
  pageCount: number | null;
  thumbnailSize: Size | null;
}

/** A part with a file on this phone. */
export interface PartFile extends PartContent, PartPreview {
  /** Relative to the library directory, whose absolute path can change with an app update. */
  localPath: string;
}

export interface StoredPart extends PartFile {
  indexState: IndexState;
  /** A `ServiceError` code. */
  indexError: string | null;
  hasText: boolean;
}

export interface Thumbnail extends Size {
  uri: string;
}

export interface PartUris {
  uri: string;
  thumbnail: Thumbnail | null;
}

export interface Part extends StoredPart, PartUris {
  isFileMissing: boolean;
}

/** A recognized word. The rectangle is in fractions of the page as it is displayed. */
export interface WordBox extends Rectangle {
  /** The word is `text.slice(start, end)` of its page. */
  start: number;
  end: number;
}

export interface PageText {
  /** Starts at 1. */
  page: number;
  /** Lines are separated by `\n`. */
  text: string;
  /** Null for embedded and plain text. */
  wordBoxes: WordBox[] | null;
}

export interface RecordFields {
  id: string;
  title: string;
  note: string;
  category: Category | null;
  archived: boolean;
  isConflictCopy: boolean;
  /** Milliseconds since the epoch. */
  createdAt: number;
}

export interface RecordContent<RecordPart extends PartFile = PartFile> extends RecordFields {
  parts: RecordPart[];
  reminders: Reminder[];
}

/** Identifies one save or deletion, and lists those that it builds on. */
export interface RecordVersion {
  editId: string;
  editHistory: string[];
  updatedAt: number;
  syncState: SyncState;
}

export type RecordDetail = RecordContent<Part> & Pick<RecordVersion, 'updatedAt' | 'syncState'>;

export interface PartSummary {
  id: string;
  kind: PartKind;
  thumbnail: Thumbnail | null;
}

/** A Library row. */
export interface RecordSummary<Preview = PartSummary> extends Omit<RecordFields, 'note'> {
  /** Orders records that share a `createdAt`. */
  sequence: number;
  partCount: number;
  /** Up to the first three parts. */
  previews: Preview[];
  /** Failed outranks pending, which outranks done. Null when no part needs indexing. */
  indexStatus: 'failed' | 'pending' | 'done' | null;
  /** An expiry that has passed, or else the earliest open reminder. */
  nextReminder: { type: Reminder['type']; date: string } | null;
}

export type LibraryFilter = { type: 'all' } | { type: 'archived' } | { type: 'category'; categoryId: string };
export type LibraryCursor = Pick<RecordSummary, 'createdAt' | 'sequence'>;
