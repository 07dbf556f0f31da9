import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Drawing, SkiaApi } from '@/device/Drawing';

import fontPaths from '../../../dev/standIns/fonts.json';
import { requireHostModule } from './hostRealm';

interface LoadedSkia {
  api: SkiaApi;
  getFontProvider(): SkTypefaceFontProvider;
}

export async function createNodeDrawing(): Promise<Drawing> {
  const { api, getFontProvider }: LoadedSkia = await requireHostModule('./loadSkia').loadSkia();
  return {
    ...api,
    loadTypography: async () => ({
      fontFamilies: Object.keys(fontPaths),
      createParagraphBuilder: (style) => api.Skia.ParagraphBuilder.Make(style, getFontProvider()),
    }),
  };
}
