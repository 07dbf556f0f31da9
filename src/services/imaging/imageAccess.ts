import { Mutex } from 'async-mutex';

import type { ServiceAdapters } from '@/device/Adapters';
import type { Drawing } from '@/device/Drawing';
import type { DecodedImage, ImageTransform } from '@/device/ImageDecoder';
import type { Size } from '@/utils/geometry';

import { readSignatureMime } from '../files/fileType';
import { ServiceError } from '../ServiceError';

const OPAQUE_MIMES = ['image/jpeg', 'image/heif'];

/** An upright image. */
export interface OpenImage extends Size {
  /** Writes a JPEG without metadata, with transparent pixels on white. `quality` is from 0 to 1. */
  writeJpeg(targetUri: string, output: ImageTransform & { quality: number }): Promise<Size>;
  /** Writes a lossless file without metadata. It keeps transparency. */
  writePng(targetUri: string, transform: ImageTransform): Promise<Size>;
}

export interface ImageAccess {
  /** One image is decoded at a time, at full size, so `work` should only write files. Rejects with `imageUnreadable`. */
  withImage<Result>(uri: string, work: (image: OpenImage) => Promise<Result>): Promise<Result>;
}

function encodeJpegOnWhite({ Skia, ImageFormat }: Drawing, pngBytes: Uint8Array, quality: number): Uint8Array {
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  try {
    if (!image || !surface) throw new ServiceError('imageUnreadable');
    surface.getCanvas().clear(Skia.Color('white'));
    surface.getCanvas().drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
    snapshot.dispose();
    return jpegBytes;
  } finally {
    surface?.dispose();
    image?.dispose();
    data.dispose();
  }
}

export function createImageAccess({ drawing, files, imageDecoder }: ServiceAdapters): ImageAccess {
  const mutex = new Mutex();

  async function decodeImage(uri: string): Promise<{ image: DecodedImage; isOpaque: boolean }> {
    try {
      const isOpaque = OPAQUE_MIMES.includes((await readSignatureMime(files, uri)) ?? '');
      return { image: await imageDecoder.decodeImage(uri), isOpaque };
    } catch (cause) {
      throw new ServiceError('imageUnreadable', {}, { cause });
    }
  }

  async function withImage<Result>(uri: string, work: (image: OpenImage) => Promise<Result>): Promise<Result> {
    const { image, isOpaque } = await decodeImage(uri);

    const writeJpeg: OpenImage['writeJpeg'] = async (targetUri, output) => {
      const size = await image.writeFile(targetUri, { ...output, format: isOpaque ? 'jpeg' : 'png' });
      if (!isOpaque) {
        await files.writeBytes(targetUri, encodeJpegOnWhite(drawing, await files.readBytes(targetUri), output.quality));
      }
      return size;
    };

    const writePng: OpenImage['writePng'] = (targetUri, transform) =>
      image.writeFile(targetUri, { ...transform, format: 'png', quality: 1 });

    try {
      return await work({ width: image.width, height: image.height, writeJpeg, writePng });
    } finally {
      image.release();
    }
  }

  return { withImage: (uri, work) => mutex.runExclusive(() => withImage(uri, work)) };
}
