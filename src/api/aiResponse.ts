import { z } from 'zod';

import { ServiceError } from '@/services/ServiceError';

import { parseJson } from '@/utils/parseJson';

const MAX_PROVIDER_MESSAGE_LENGTH = 2000;

const textSchema = z.string().trim().min(1);

/** OpenRouter puts the upstream provider's own words in `metadata.raw`. */
const errorSchema = z.union([
  textSchema,
  z
    .object({ message: textSchema, metadata: z.object({ raw: textSchema }).nullable().catch(null) })
    .transform(({ message, metadata }) => (metadata ? `${message}\n${metadata.raw}` : message)),
]);

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
  finish_reason: z.string().nullish(),
  error: errorSchema.nullable().catch(null),
});

const bodySchema = z.object({
  error: errorSchema.nullable().catch(null),
  message: textSchema.nullable().catch(null),
  detail: textSchema.nullable().catch(null),
  choices: z.array(choiceSchema).catch([]),
});

/** An error whose message is the provider's own words. */
export function createQuotedError(code: 'aiProviderError' | 'aiRefusal' | 'aiProseReply', text: string): ServiceError {
  return new ServiceError(code, { text: text.slice(0, MAX_PROVIDER_MESSAGE_LENGTH) });
}

function readChoice({ message, finish_reason: finishReason, error }: z.infer<typeof choiceSchema>): string {
  const content = message?.content?.trim() ?? '';
  if (error) throw createQuotedError('aiProviderError', error);
  if (message?.refusal) throw createQuotedError('aiRefusal', message.refusal);
  if (finishReason === 'content_filter') {
    throw content ? createQuotedError('aiRefusal', content) : new ServiceError('aiFiltered');
  }
  if (finishReason === 'length') throw new ServiceError('aiTruncated');
  if (!content) throw new ServiceError('aiUnusableReply');
  return content;
}

/** Returns the content of a chat completion, or throws the `ServiceError` that describes the response. */
export function readCompletion(status: number, text: string): string {
  // An opaque redirect has status 0.
  if (status === 0 || (status >= 300 && status < 400)) throw new ServiceError('aiRedirected');
  const json = parseJson(text);
  // Gemini wraps errors in an array, and OpenRouter also sends them with status 200.
  const body = bodySchema.safeParse(Array.isArray(json) ? json[0] : json).data;
  if (body?.error) throw createQuotedError('aiProviderError', body.error);

  if (status >= 400) {
    const plainText = body?.message ?? body?.detail ?? text.trim();
    const isHtmlOrBlank = plainText === '' || plainText.startsWith('<');
    throw isHtmlOrBlank ? new ServiceError('aiHttpError', { status }) : createQuotedError('aiProviderError', plainText);
  }
  const choice = body?.choices[0];
  if (!choice) throw new ServiceError('aiIncompatibleEndpoint');
  return readChoice(choice);
}
