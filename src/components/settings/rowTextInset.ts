import { sizes, spacing } from '@/theme';

/** Where the text of a `ListRow` with an icon starts. */
export const ROW_TEXT_INSET = spacing.lg + sizes.iconSize + spacing.md;
