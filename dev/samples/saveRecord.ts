import type { StoreEntitlement } from '@/device/Billing';
import type { Services } from '@/services/openServices';
import type { RecordDetail } from '@/services/records/types';
import type { Reminder } from '@/services/reminders/types';

import type { FileContent } from '../../test/fakes/createFakePicker';
import type { FakeBilling } from '../billing/createFakeBilling';

export interface RecordInput {
  title: string;
  note?: string;
  /** The name of a category, which is created if it does not exist. */
  category?: string;
  files?: FileContent[];
  reminders?: (Partial<Reminder> & Pick<Reminder, 'dueDate'>)[];
  archived?: boolean;
}

export const REMINDER_DEFAULTS = {
  type: 'expiry',
  offsetDays: 7,
  repeat: 'none',
  label: null,
  done: false,
  completedThrough: null,
} as const;

/** Saves a record through a draft, as the editor does. */
export async function saveRecord({ context, drafts, records }: Services, input: RecordInput): Promise<RecordDetail> {
  const { files, system } = context.adapters;
  const { id } = await drafts.createDraft('new');
  for (const { bytes, filename, mime } of input.files ?? []) {
    const uri = `${files.cacheUri}/${system.createUuid()}`;
    await files.writeBytes(uri, bytes);
    const [error] = await drafts.importFiles(id, [{ uri, filename, mime, isTemporary: true }]);
    if (error) throw error;
  }
  await drafts.updateFields(id, {
    title: input.title,
    note: input.note ?? '',
    newCategoryName: input.category ?? null,
    reminders: (input.reminders ?? []).map((values) => ({ id: system.createUuid(), ...REMINDER_DEFAULTS, ...values })),
  });
  const { recordId } = await drafts.saveDraft(id);
  if (input.archived) await records.setArchived(recordId, true);
  const record = await records.getRecord(recordId);
  if (!record) throw new Error(`Record ${recordId} is missing after its save.`);
  return record;
}

/** Changes what the store account owns, and lets the app learn of it. */
export async function setEntitlement(
  services: Services,
  billing: FakeBilling,
  source: StoreEntitlement['source'],
): Promise<void> {
  billing.source = source;
  await services.billing.refreshEntitlement();
}
