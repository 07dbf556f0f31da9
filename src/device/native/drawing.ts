import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import * as SkiaModule from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { Drawing, Typography } from '../Drawing';

const { Skia } = SkiaModule;
const FONT_FAMILY = 'Roboto';

async function loadTypography(): Promise<Typography> {
  const { localUri } = await Asset.fromModule(Roboto_700Bold).downloadAsync();
  if (!localUri) throw new Error('The asset Roboto_700Bold has no localUri.');
  // Data.fromURI never settles on Android when the file is unreadable.
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(await new File(localUri).bytes()));
  if (!typeface) throw new Error('The asset Roboto_700Bold is not a valid font.');

  // A native paragraph builder searches this provider first, and then the system fonts for each missing glyph.
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONT_FAMILY);
  return {
    fontFamilies: [FONT_FAMILY],
    createParagraphBuilder: (style) => Skia.ParagraphBuilder.Make(style, fontProvider),
  };
}

export const drawing: Drawing = { ...SkiaModule, loadTypography };
