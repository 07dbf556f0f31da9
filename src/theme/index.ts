export { useCategoryColors } from './categoryColors';
export { fontAssets } from './fonts';
export { DarkThemeScope, ThemeProvider } from './ThemeProvider';
export { useAppTheme, type ColorRole } from './themes';
export { brandColors, durationsMs, radii, shadows, sizes, spacing, typography } from './metrics';
