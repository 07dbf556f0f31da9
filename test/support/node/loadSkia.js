// Plain JavaScript, because Node loads this module outside Jest's sandbox and keeps it for the whole process.
const { readFileSync } = require('node:fs');

const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const fontPaths = require('../../../dev/standIns/fonts.json');

let skiaPromise;

/** Like the phone's raster surfaces. CanvasKit's default is not premultiplied, and converts every pixel that it draws. */
function createPremultipliedSurface(canvasKit, width, height) {
  const { AlphaType, ColorSpace, ColorType } = canvasKit;
  const info = {
    width,
    height,
    alphaType: AlphaType.Premul,
    colorType: ColorType.RGBA_8888,
    colorSpace: ColorSpace.SRGB,
  };
  const pixels = canvasKit.Malloc(Uint8Array, width * height * 4);
  const surface = canvasKit.MakeRasterDirectSurface(info, pixels, width * 4);
  surface.dispose = () => {
    surface.delete();
    canvasKit.Free(pixels);
  };
  return surface;
}

async function createSkia() {
  const canvasKit = await initCanvasKit();
  canvasKit.MakeSurface = (width, height) => createPremultipliedSurface(canvasKit, width, height);
  const Skia = JsiSkApi(canvasKit);
  let fontProvider;

  function createFontProvider() {
    const provider = Skia.TypefaceFontProvider.Make();
    for (const [family, path] of Object.entries(fontPaths)) {
      const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(path))));
      provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
    }
    return provider;
  }

  return { canvasKit, api: { ...types, Skia }, getFontProvider: () => (fontProvider ??= createFontProvider()) };
}

/** Resolves to React Native Skia's API on CanvasKit. The fonts (35 MB) load on first use. */
exports.loadSkia = () => (skiaPromise ??= createSkia());
