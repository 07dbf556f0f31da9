import type { Rectangle, Size } from '@/utils/geometry';

export type Rotation = 0 | 90 | 180 | 270;

/** Applied in this order: `crop`, `size`, `rotation`. */
export interface ImageTransform {
  /** In whole pixels of the upright image, and inside it. */
  crop?: Rectangle;
  size?: Size;
  /** Clockwise degrees. */
  rotation?: Rotation;
}

export interface ImageOutput extends ImageTransform {
  /** JPEG has no alpha channel: transparent pixels may turn black. */
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
}

/** A bitmap with its EXIF orientation applied. */
export interface DecodedImage extends Size {
  /** Writes a file without metadata and returns its size in pixels. */
  writeFile(targetUri: string, output: ImageOutput): Promise<Size>;
  release(): void;
}

export interface ImageDecoder {
  /** Decodes at full size, by content rather than by extension. Rejects when the file is not a decodable image. */
  decodeImage(uri: string): Promise<DecodedImage>;
}
