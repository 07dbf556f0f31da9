import type { Draft, DraftFields } from '@/services/drafts/types';
import type { Services } from '@/services/openServices';

/** Edits a record through a draft, as the editor does. */
export async function editRecord(
  { drafts }: Services,
  recordId: string,
  fields: Partial<DraftFields>,
  changeParts?: (draft: Draft) => Promise<void>,
): Promise<void> {
  const draft = await drafts.openEditDraft(recordId);
  await drafts.updateFields(draft.id, fields);
  await changeParts?.(draft);
  await drafts.saveDraft(draft.id);
}
