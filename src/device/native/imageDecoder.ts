import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { Size } from '@/utils/geometry';

import type { ImageDecoder, ImageOutput, ImageTransform } from '../ImageDecoder';
import { fileStore } from './fileStore';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function renderImage(source: string | ImageRef, { crop, size, rotation }: ImageTransform): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    if (size) context.resize({ width: size.width, height: size.height });
    if (rotation) context.rotate(rotation);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function writeImage(source: ImageRef, targetUri: string, output: ImageOutput): Promise<Size> {
  const image = await renderImage(source, output);
  try {
    const saved = await image.saveAsync({ format: SAVE_FORMATS[output.format], compress: output.quality });
    await fileStore.moveFile(saved.uri, targetUri);
    return { width: saved.width, height: saved.height };
  } finally {
    image.release();
  }
}

export const imageDecoder: ImageDecoder = {
  async decodeImage(uri) {
    const image = await renderImage(uri, {});
    return {
      width: image.width,
      height: image.height,
      writeFile: (targetUri, output) => writeImage(image, targetUri, output),
      release: () => image.release(),
    };
  },
};
