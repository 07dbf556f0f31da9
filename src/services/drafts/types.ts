import type { PartFile, PartUris } from '../records/types';
import type { Reminder } from '../reminders/types';

/** An `edit` draft has the id of its record. Any other has the id that its record will get. */
export type DraftOrigin = 'new' | 'edit' | 'assistant';

export interface DraftFields {
  title: string;
  note: string;
  categoryId: string | null;
  /** A category to create on Save. Applies when `categoryId` is null. */
  newCategoryName: string | null;
  /** Reminders to add on Save. */
  reminders: Reminder[];
}

/** The values that an edit can change, in a form that compares by value. */
export interface EditableValues {
  title: string;
  note: string;
  categoryId: string | null;
  partIds: string[];
}

export interface StoredDraft extends DraftFields {
  id: string;
  origin: DraftOrigin;
  parts: PartFile[];
  /** The values when the draft was opened. */
  base: EditableValues;
  updatedAt: number;
}

export interface Draft extends Omit<StoredDraft, 'base' | 'parts'> {
  parts: (PartFile & PartUris)[];
  hasChanges: boolean;
}
