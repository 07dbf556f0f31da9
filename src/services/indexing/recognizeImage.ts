import type { Rotation } from '@/device/ImageDecoder';
import type { RecognitionScript, RecognizedLine } from '@/device/TextRecognizer';

import type { ServiceContext } from '../ServiceContext';
import { measureLegibility, type Legibility } from './legibility';
import { readRecognitionScript } from './recognitionScript';
import { planTiles, type Tile } from './tiles';
import { combineTiles, type RecognizedText, type TileRecognition } from './wordBoxes';

const JPEG_QUALITY = 0.95;
const OTHER_ROTATIONS: Rotation[] = [180, 90, 270];
/** Text with this share of well-formed words ends the search for the orientation. */
const MIN_LEGIBLE_SHARE = 0.7;

interface TileFile {
  tile: Tile;
  uri: string;
}

type ScoredRecognition = TileRecognition & Legibility;

async function recognizeTile(
  { adapters, imaging }: ServiceContext,
  { tile, uri }: TileFile,
  rotation: Rotation,
  script: RecognitionScript,
): Promise<ScoredRecognition> {
  const inputUri = rotation === 0 ? uri : uri.replace(/\.jpg$/, `-${rotation}.jpg`);
  if (rotation !== 0) {
    await imaging.withImage(uri, (image) => image.writeJpeg(inputUri, { rotation, quality: JPEG_QUALITY }));
  }
  const lines: RecognizedLine[] = await adapters.textRecognizer.recognizeText(inputUri, script);
  return { tile, rotation, lines, ...measureLegibility(lines.map((line) => line.text).join('\n')) };
}

async function findOrientation(
  context: ServiceContext,
  file: TileFile,
  script: RecognitionScript,
): Promise<ScoredRecognition> {
  let best = await recognizeTile(context, file, 0, script);
  for (const rotation of OTHER_ROTATIONS) {
    if (best.share >= MIN_LEGIBLE_SHARE) break;
    const candidate = await recognizeTile(context, file, rotation, script);
    if (candidate.characterCount * candidate.share > best.characterCount * best.share) best = candidate;
  }
  return best;
}

/** Recognizes an image of any size and orientation. `directoryUri` receives the intermediate files. */
export async function recognizeImage(
  context: ServiceContext,
  imageUri: string,
  directoryUri: string,
): Promise<RecognizedText> {
  const script = await readRecognitionScript(context);
  const { imageSize, tileFiles } = await context.imaging.withImage(imageUri, async (image) => {
    const files = planTiles(image).map((tile, index) => ({ tile, uri: `${directoryUri}/tile-${index}.jpg` }));
    for (const { tile, uri } of files) {
      await image.writeJpeg(uri, { crop: tile.crop, size: tile.size, quality: JPEG_QUALITY });
    }
    return { imageSize: { width: image.width, height: image.height }, tileFiles: files };
  });

  const recognitions: ScoredRecognition[] = [];
  for (const file of tileFiles) {
    const rotation = recognitions.find(({ share }) => share >= MIN_LEGIBLE_SHARE)?.rotation;
    recognitions.push(
      await (rotation === undefined
        ? findOrientation(context, file, script)
        : recognizeTile(context, file, rotation, script)),
    );
  }
  return combineTiles(recognitions, imageSize);
}
