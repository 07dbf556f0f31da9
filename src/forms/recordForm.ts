import { z } from 'zod';

import { t } from '@/i18n';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 20_000;

export const recordFormSchema = z.object({
  title: z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .min(1, t('errors.titleRequired'))
    .max(MAX_TITLE_LENGTH, t('errors.titleTooLong')),
  note: z.string().overwrite(removeUnstorableCharacters).max(MAX_NOTE_LENGTH, t('errors.noteTooLong')),
});

export type RecordFormValues = z.infer<typeof recordFormSchema>;
