import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/device/Drawing';
import type { Size } from '@/utils/geometry';

import { ServiceError } from '../../ServiceError';

interface SkiaResource {
  dispose(): void;
}

export type Track = <Resource extends SkiaResource>(resource: Resource) => Resource;

/** Disposes of every resource passed to `track` when `work` ends. The garbage collector would free them too late. */
export function withResources<Result>(work: (track: Track) => Result): Result {
  const resources: SkiaResource[] = [];
  try {
    return work((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

/** Draws on the CPU, which has no texture size limit. The caller disposes of the image. */
export function renderImage({ Skia }: SkiaApi, { width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  return withResources((track) => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error(`Skia could not allocate a surface of ${width} x ${height} pixels.`);
    const canvas = track(surface).getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

/** The caller disposes of the image. */
export function loadImage({ Skia }: SkiaApi, bytes: Uint8Array): SkImage {
  const image = withResources((track) => Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes))));
  if (!image) throw new ServiceError('imageUnreadable');
  return image;
}

/** Returns four bytes for each pixel: red, green, blue and alpha, not premultiplied. */
export function readRgba({ AlphaType, ColorType }: SkiaApi, image: SkImage): ArrayLike<number> {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  if (!pixels) throw new Error(`Skia could not read ${size.width} x ${size.height} pixels.`);
  return pixels;
}
