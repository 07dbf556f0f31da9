import { z } from 'zod';

import { MAX_CATEGORY_NAME_LENGTH } from '@/forms/categoryForm';
import { MAX_TITLE_LENGTH } from '@/forms/recordForm';
import {
  createReminderFormSchema,
  getReminderFormValues,
  MAX_LABEL_LENGTH,
  type ReminderFormValues,
} from '@/forms/reminderForm';

import { REMINDER_OFFSET_DAYS, REMINDER_REPEATS } from '../reminders/types';
import { createTextSchema, MAX_REPLY_TEXT_LENGTH, parseModelReply } from './modelReply';

const MAX_PROPOSED_REMINDER_COUNT = 5;

export interface Proposal {
  summary: string;
  title: string;
  /** Empty for none. */
  category: string;
  reminders: ReminderFormValues[];
  /** Reminders that were invalid or over the limit. */
  rejectedReminderCount: number;
}

function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

const proposalSchema = z.object({
  summary: createTextSchema(MAX_REPLY_TEXT_LENGTH).catch(''),
  title: createLineSchema(MAX_TITLE_LENGTH).min(1),
  category: createLineSchema(MAX_CATEGORY_NAME_LENGTH).catch(''),
  reminders: z.array(z.unknown()).catch([]),
});

const reminderDefaults = getReminderFormValues();

/** The type and the date have no default: a guessed one would be a wrong reminder. */
const proposedReminderSchema = z.looseObject({
  offsetDays: z.literal(REMINDER_OFFSET_DAYS).catch(reminderDefaults.offsetDays),
  repeat: z.enum(REMINDER_REPEATS).catch(reminderDefaults.repeat),
  label: createLineSchema(MAX_LABEL_LENGTH).catch(reminderDefaults.label),
});

/** Validates the model's reply with the rules of the record and reminder forms. */
export function parseProposal(content: string, today: string): Proposal {
  const proposal = parseModelReply(content, proposalSchema);
  const formSchema = createReminderFormSchema(today);
  const reminders = proposal.reminders
    .flatMap((reminder) => formSchema.safeParse(proposedReminderSchema.safeParse(reminder).data).data ?? [])
    .slice(0, MAX_PROPOSED_REMINDER_COUNT);
  return { ...proposal, reminders, rejectedReminderCount: proposal.reminders.length - reminders.length };
}
