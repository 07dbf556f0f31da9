import dayjs from 'dayjs';

import type { System } from '@/device/System';
import { normalizePurpose, type WatermarkFormValues } from '@/forms/watermarkForm';
import { t } from '@/i18n';
import { createFormatters } from '@/utils/formatters';

import type { MarkStyle, SourcePage } from './types';

// With the date and a page number, a filename must fit in 255 bytes. A character takes up to 4.
const MAX_PURPOSE_BYTE_COUNT = 200;
/** Unicode's bidirectional isolate: the purpose takes the direction of its first letter, and leaves the date in order. */
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

/** Each page gets its own rows, so that comparing the pages of one export does not isolate the mark. */
export function createMarkStyle(
  system: System,
  { purpose, options }: WatermarkFormValues,
  exportSeed: number,
  { index }: Pick<SourcePage, 'index'>,
): MarkStyle {
  const { opacity, color, density, isGrayscale, hasDate } = options;
  const date = hasDate ? ` · ${createFormatters(system).formatDate(system.getTime())}` : '';
  const label = ISOLATE_START + normalizePurpose(purpose) + ISOLATE_END + date;
  return { label, opacity, color, density, isGrayscale, seed: exportSeed + index };
}

/** Returns a filename without extension. A record's title is never part of it, since it may hold what was redacted. */
export function createFilenameStem(purpose: string, time: number): string {
  const words = purpose.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join(' ') ?? t('watermark.fallbackFilename');
  const isTooLong = new TextEncoder().encode(words).length > MAX_PURPOSE_BYTE_COUNT;
  const name = isTooLong ? [...words].slice(0, MAX_PURPOSE_BYTE_COUNT / 4).join('') : words;
  return `${name} ${dayjs(time).format('YYYY-MM-DD')}`;
}
