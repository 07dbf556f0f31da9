import { z } from 'zod';

import { t } from '@/i18n';
import tokens from '@/theme/tokens.json';
import { removeUnstorableCharacters } from '@/utils/text';

export const MAX_PURPOSE_LENGTH = 60;
export const MARK_COLORS = ['teal', 'black', 'red', 'blue', 'white'] as const;
export const MARK_DENSITIES = ['light', 'medium', 'dense'] as const;
export const EXPORT_FORMATS = ['images', 'pdf'] as const;
export const OPACITY = tokens.watermark.opacity;

/** Excludes the Hangul fillers and the blank Braille cell, which are letters and symbols that draw nothing. */
const VISIBLE_CHARACTER = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{P}\p{S}]/u;

/** Returns `purpose` as a single line. */
export function normalizePurpose(purpose: string): string {
  return removeUnstorableCharacters(purpose)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export const watermarkOptionsSchema = z.object({
  opacity: z.number().min(OPACITY.min).max(OPACITY.max),
  color: z.enum(MARK_COLORS),
  density: z.enum(MARK_DENSITIES),
  hasDate: z.boolean(),
  isGrayscale: z.boolean(),
  /** Null until the user chooses one; the page count decides until then. */
  format: z.enum(EXPORT_FORMATS).nullable(),
});

export const watermarkFormSchema = z.object({
  purpose: z
    .string()
    .overwrite(normalizePurpose)
    .regex(VISIBLE_CHARACTER, t('watermark.purposeRequired'))
    .refine((purpose) => [...purpose].length <= MAX_PURPOSE_LENGTH, t('watermark.purposeTooLong')),
  options: watermarkOptionsSchema,
});

export type WatermarkOptions = z.infer<typeof watermarkOptionsSchema>;
export type WatermarkFormValues = z.infer<typeof watermarkFormSchema>;

export const DEFAULT_WATERMARK_OPTIONS: WatermarkOptions = {
  opacity: OPACITY.default,
  color: 'teal',
  density: 'medium',
  hasDate: true,
  isGrayscale: false,
  format: null,
};
