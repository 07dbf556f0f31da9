import { z } from 'zod';

import { t } from '@/i18n';

export const textPartFormSchema = z.object({
  text: z.string().refine((text) => text.trim() !== '', t('editor.text.required')),
});

export type TextPartFormValues = z.infer<typeof textPartFormSchema>;
