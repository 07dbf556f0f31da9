import { z } from 'zod';

import { t } from '@/i18n';
import { AI_PROVIDERS, isKeyOptional, parseEndpoint } from '@/services/assistant/providers';
import { isSecureUrl } from '@/utils/isSecureUrl';

const MAX_ENDPOINT_LENGTH = 500;
const MAX_MODEL_LENGTH = 200;
/** expo-secure-store may fail to store more than 2,048 bytes. */
const MAX_KEY_LENGTH = 2000;

/** Outputs the parsed form of the URL, so that the host that was checked is the host that is contacted. */
const endpointSchema = z.string().transform((text, context) => {
  function rejectEndpoint(message: string): never {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }

  const url = text.length > MAX_ENDPOINT_LENGTH ? null : parseEndpoint(text);
  if (!url) return rejectEndpoint(t('assistant.form.endpointInvalid'));
  // These parts can hold a credential, and the endpoint is stored in the database.
  if (url.username || url.password || url.search || url.hash)
    return rejectEndpoint(t('assistant.form.endpointHasExtras'));
  if (!isSecureUrl(url.href)) return rejectEndpoint(t('assistant.form.endpointInsecure'));
  return url.origin + url.pathname.replace(/\/+$/, '').replace(/\/chat\/completions$/, '');
});

export const aiConnectionSchema = z.object({
  provider: z.enum(AI_PROVIDERS),
  endpoint: endpointSchema,
  model: z
    .string()
    .trim()
    .min(1, t('assistant.form.modelRequired'))
    .max(MAX_MODEL_LENGTH, t('assistant.form.modelTooLong')),
});

/** Only visible ASCII is safe in an HTTP header. */
export const aiKeySchema = z
  .string()
  .trim()
  .max(MAX_KEY_LENGTH, t('assistant.form.keyInvalid'))
  .regex(/^[!-~]*$/, t('assistant.form.keyInvalid'));

/** Without consent the key may be empty, which is how a user removes it. */
export const aiSettingsFormSchema = aiConnectionSchema
  .extend({ key: aiKeySchema, hasConsent: z.boolean() })
  .refine(({ endpoint, key, hasConsent }) => key !== '' || !hasConsent || isKeyOptional(endpoint), {
    path: ['key'],
    error: t('assistant.form.keyRequired'),
  });

export type AiConnection = z.infer<typeof aiConnectionSchema>;
export type AiSettingsFormValues = z.infer<typeof aiSettingsFormSchema>;
