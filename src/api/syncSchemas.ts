// The generated types say what the server promises. These schemas check it, because part ids become file names.
import { z } from 'zod';

import { MAX_PART_COUNT, MAX_REMINDER_COUNT } from '@/services/records/recordStore';
import { CATEGORY_COLORS } from '@/services/records/types';
import { REMINDER_OFFSET_DAYS, REMINDER_REPEATS, REMINDER_TYPES } from '@/services/reminders/types';
import { removeUnstorableCharacters } from '@/utils/text';

import type { components } from './schema';

type Schemas = components['schemas'];

/** One save or deletion of a record, as it travels. `content` is null for a tombstone. */
export type SyncVersion = Schemas['RecordVersion'];
export type SyncContent = Schemas['RecordContent'];

/** The latest time that a `Date` can represent. */
const MAX_TIMESTAMP_MS = 8.64e15;

const uuid = z.uuid().lowercase();
const text = z.string().overwrite(removeUnstorableCharacters);
const timestamp = z.int().min(0).max(MAX_TIMESTAMP_MS);
const counter = z.int().min(0);

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

const partSchema = z.strictObject({
  id: uuid,
  kind: z.enum(['image', 'pdf', 'audio', 'video', 'text', 'file']),
  filename: text,
  mime: text,
  sizeBytes: counter,
  sha256: z.hash('sha256'),
});

const reminderSchema = z.strictObject({
  id: uuid,
  type: z.enum(REMINDER_TYPES),
  dueDate: z.iso.date(),
  offsetDays: z.literal(REMINDER_OFFSET_DAYS),
  repeat: z.enum(REMINDER_REPEATS),
  label: text.nullable(),
  done: z.boolean(),
  completedThrough: z.iso.date().nullable(),
});

// Strict, because pushing a record again without a field that a newer app added would lose that field.
const contentSchema = z.strictObject({
  title: text.min(1),
  note: text,
  archived: z.boolean(),
  createdAt: timestamp,
  isConflictCopy: z.boolean(),
  category: z.strictObject({ id: uuid, name: text.min(1), color: z.enum(CATEGORY_COLORS) }).nullable(),
  parts: z.array(partSchema).max(MAX_PART_COUNT).refine(hasUniqueIds),
  reminders: z.array(reminderSchema).max(MAX_REMINDER_COUNT).refine(hasUniqueIds),
});

export const syncVersionSchema: z.ZodType<SyncVersion> = z
  .object({
    id: uuid,
    editId: uuid,
    editHistory: z.array(uuid),
    updatedAt: timestamp,
    content: contentSchema.nullable(),
  })
  .refine((version) => version.editHistory.includes(version.editId));

/** A version is validated when it is merged, so that an invalid one does not block its page. */
const unvalidatedVersionSchema = z.looseObject({ id: z.string() });

export const changePageSchema = z.object({
  records: z.array(unvalidatedVersionSchema),
  nextSince: counter,
  remainingCount: counter,
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), changeSequence: counter }),
  z.object({ status: z.literal('conflict'), record: unvalidatedVersionSchema }),
  z.object({ status: z.literal('missing_parts'), partIds: z.array(z.string()) }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export type SignInResult = Schemas['SignInResult'];
export const signInResultSchema: z.ZodType<SignInResult> = z.object({
  token: z.string().min(1),
  accountId: uuid,
  email: text,
  syncEpoch: uuid,
});

export type ChangeEvent = Schemas['ChangeEvent'];
export const changeEventSchema: z.ZodType<ChangeEvent> = z.object({ changeSequence: counter, syncEpoch: uuid });

export const errorBodySchema = z.object({
  code: z.string(),
  syncEpoch: uuid.nullish(),
  retryAfterSeconds: counter.nullish(),
});
