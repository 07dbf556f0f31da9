import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import tokens from './tokens.json';

type Colors = typeof tokens.colors.light;

export type ColorRole = Exclude<keyof Colors, 'elevation'>;
export type Theme = MD3Theme & { colors: Colors };

// Each font file holds one weight. With any other `fontWeight`, Android substitutes the system font.
const variantFonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(tokens.typography).map(([variant, style]) => [variant, { ...style, fontWeight: '400' as const }]),
  ),
});
const fonts = {
  ...variantFonts,
  default: { ...variantFonts.default, fontFamily: tokens.typography.bodyMedium.fontFamily },
};

export const lightTheme: Theme = { ...MD3LightTheme, fonts, colors: tokens.colors.light };
export const darkTheme: Theme = { ...MD3DarkTheme, fonts, colors: tokens.colors.dark };

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
