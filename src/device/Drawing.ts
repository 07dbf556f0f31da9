import type * as SkiaModule from '@shopify/react-native-skia';

/** The part of Skia's exports that services use. They receive it, so that they also run without React Native. */
export type SkiaApi = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'FontWeight'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'TileMode'
  | 'VertexMode'
>;

export interface Typography {
  /** The watermark's font first, then the fallbacks for other scripts. */
  fontFamilies: string[];
  createParagraphBuilder(style: SkiaModule.SkParagraphStyle): SkiaModule.SkParagraphBuilder;
}

export interface Drawing extends SkiaApi {
  loadTypography(): Promise<Typography>;
}
