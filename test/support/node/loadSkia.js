// Plain JavaScript, because Node loads this module outside Jest's sandbox and keeps it for the whole process.
const { readFileSync } = require('node:fs');

const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const fontPaths = require('../../../dev/standIns/fonts.json');

let skiaPromise;

async function createSkia() {
  const canvasKit = await initCanvasKit();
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
