import { z } from 'zod';

import { t } from '@/i18n';
import { CATEGORY_COLORS } from '@/services/records/types';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categoryFormSchema = z.object({
  name: z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .min(1, t('errors.categoryNameRequired'))
    .max(MAX_CATEGORY_NAME_LENGTH, t('errors.categoryNameTooLong')),
  color: z.enum(CATEGORY_COLORS),
});

export type CategoryFormValues = z.infer<typeof categoryFormSchema>;
