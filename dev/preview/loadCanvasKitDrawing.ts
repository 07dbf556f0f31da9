import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { Drawing, Typography } from '@/device/Drawing';

import fontPaths from '../standIns/fonts.json';
import { VENDOR_URL } from './vendor';

export async function loadCanvasKitDrawing(): Promise<Drawing> {
  await LoadSkiaWeb({ locateFile: (filename) => `${VENDOR_URL}/${filename}` });
  // Skia binds to CanvasKit when its module is evaluated.
  const api = await import('@shopify/react-native-skia');
  const { Skia } = api;
  let typography: Promise<Typography> | undefined;

  async function createTypography(): Promise<Typography> {
    const provider = Skia.TypefaceFontProvider.Make();
    for (const [family, path] of Object.entries(fontPaths)) {
      const data = await Skia.Data.fromURI(`${VENDOR_URL}/${path.split('/').at(-1)}`);
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`${path} is not a readable font.`);
      provider.registerFont(typeface, family);
    }
    return {
      fontFamilies: Object.keys(fontPaths),
      createParagraphBuilder: (style) => Skia.ParagraphBuilder.Make(style, provider),
    };
  }

  return { ...api, loadTypography: () => (typography ??= createTypography()) };
}
