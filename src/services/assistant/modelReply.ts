import { z } from 'zod';

import { createQuotedError } from '@/api/aiResponse';
import { parseJson } from '@/utils/parseJson';
import { removeUnstorableCharacters } from '@/utils/text';

import { ServiceError } from '../ServiceError';

const MAX_CONTENT_LENGTH = 20_000;
const MAX_CANDIDATE_COUNT = 20;
const REASONING_END_TAG = '</think>';
const OBJECT_START = /\{\s*"/g;
/** The closing quote is optional, which keeps the scan linear on an unterminated string. */
const STRING_OR_BRACE = /"(?:[^"\\]|\\.)*"?|[{}]/g;

export const MAX_REPLY_TEXT_LENGTH = 2000;

/** Cuts `text` to `maxLength` without leaving half a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.trim().slice(0, maxLength)).trim();
}

/** A model does not count characters, so longer text is cut instead of refused. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite((text) => truncateText(text, maxLength));
}

/** Parses the object that `text` starts with. Returns undefined when it is malformed. */
function parseLeadingObject(text: string): unknown {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === '{') depth++;
    if (token === '}' && --depth === 0) return parseJson(text.slice(0, index + 1));
  }
  return undefined;
}

/** Returns the first JSON object in `content` that satisfies `schema`, ignoring reasoning, prose and code fences. */
export function parseModelReply<Value>(content: string, schema: z.ZodType<Value>): Value {
  const text = truncateText(content.split(REASONING_END_TAG).at(-1) ?? '', MAX_CONTENT_LENGTH);
  for (const { index } of [...text.matchAll(OBJECT_START)].slice(0, MAX_CANDIDATE_COUNT)) {
    const result = schema.safeParse(parseLeadingObject(text.slice(index)));
    if (result.success) return result.data;
  }
  // Some providers refuse in the content itself, so a reply without JSON is shown.
  throw /^[^{]+$/.test(text) ? createQuotedError('aiProseReply', text) : new ServiceError('aiUnusableReply');
}
