import { z } from 'zod';

import { t } from '@/i18n';
import { SEND_LIMITS } from '@/services/assistant/limits';
import { removeUnstorableCharacters } from '@/utils/text';

/** `text` may be empty when the message has attachments. */
export const chatFormSchema = z.object({
  text: z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(SEND_LIMITS.messageLength, t('assistant.composer.tooLong', { maxLength: SEND_LIMITS.messageLength })),
});
