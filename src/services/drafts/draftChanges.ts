import type { RecordContent } from '../records/types';
import type { EditableValues, StoredDraft } from './types';

const EDITABLE_KEYS = ['title', 'note', 'categoryId', 'partIds'] as const;
type EditableKey = (typeof EDITABLE_KEYS)[number];

export function getRecordValues({ title, note, category, parts }: RecordContent): EditableValues {
  return { title, note, categoryId: category?.id ?? null, partIds: parts.map((part) => part.id) };
}

function getDraftValues({ title, note, categoryId, parts }: StoredDraft): EditableValues {
  return { title, note, categoryId, partIds: parts.map((part) => part.id) };
}

function listDifferences(first: EditableValues, second: EditableValues): EditableKey[] {
  return EDITABLE_KEYS.filter((key) => JSON.stringify(first[key]) !== JSON.stringify(second[key]));
}

export function hasDraftChanges(draft: StoredDraft): boolean {
  const hasAdditions = draft.newCategoryName !== null || draft.reminders.length > 0;
  return hasAdditions || listDifferences(draft.base, getDraftValues(draft)).length > 0;
}

/**
 * Applies a draft's changes to `stored`, which sync may have changed since the draft was opened.
 * `edited` is the draft as a record. Returns null when both changed one field to different values.
 */
export function mergeDraftChanges(
  base: EditableValues,
  edited: RecordContent,
  stored: RecordContent,
): RecordContent | null {
  const editedKeys = listDifferences(base, getRecordValues(edited));
  const syncedKeys = listDifferences(base, getRecordValues(stored));
  const differingKeys = listDifferences(getRecordValues(edited), getRecordValues(stored));
  if (differingKeys.some((key) => editedKeys.includes(key) && syncedKeys.includes(key))) return null;

  const addedReminders = edited.reminders.filter(({ id }) => !stored.reminders.some((other) => other.id === id));
  const getSource = (key: EditableKey) => (editedKeys.includes(key) ? edited : stored);
  return {
    ...stored,
    title: getSource('title').title,
    note: getSource('note').note,
    category: getSource('categoryId').category,
    parts: getSource('partIds').parts,
    reminders: [...stored.reminders, ...addedReminders],
  };
}
