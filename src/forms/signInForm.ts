import { z } from 'zod';

import { t } from '@/i18n';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
/** Catches typing slips and admits international addresses. The server has the exact rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, t('errors.syncEmailInvalid'))
    .regex(EMAIL_PATTERN, t('errors.syncEmailInvalid')),
});

export type EmailFormValues = z.infer<typeof emailFormSchema>;

/** Returns the code in typed or pasted text, such as "417 902" or digits from an Arabic or full-width keypad. */
export function extractCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);
}
