import { useAppTheme } from './themes';
import tokens from './tokens.json';

interface CategoryColors {
  container: string;
  onContainer: string;
}

const palettes = new Map(Object.entries(tokens.categoryColors));

/** Resolves a category's color name. No category, or a name that this version lacks, gives slate. */
export function useCategoryColors(colorName: string | null | undefined): CategoryColors {
  const palette = palettes.get(colorName ?? 'slate') ?? tokens.categoryColors.slate;
  return useAppTheme().dark ? palette.dark : palette.light;
}
