import type { Rotation } from '@/device/ImageDecoder';
import type { RecognitionScript } from '@/device/TextRecognizer';
import type { Size } from '@/utils/geometry';

import type { ServiceContext } from '../ServiceContext';
import { measureLegibility, type Legibility } from './legibility';
import { readRecognitionScript } from './recognitionScript';
import { getInitialScale, getMaxScale, planTiles, type Tile } from './tiles';
import { appendMissingWords, combineTiles, type RecognizedText, type TileRecognition } from './wordBoxes';

const JPEG_QUALITY = 0.95;
const OTHER_ROTATIONS: Rotation[] = [180, 90, 270];
/** Text with this share of well-formed words is the right way up. */
const MIN_LEGIBLE_SHARE = 0.65;
/** A few well-formed characters can be chance: upside down, "600" reads as "009". */
const MIN_CONCLUSIVE_CHARACTER_COUNT = 20;
/** Recognizers read some sideways text too, so a rotation must score this many times better to be chosen. */
const MIN_ROTATION_GAIN = 1.5;
/** In pixels. Text below the first height is recognized again, enlarged to the second. */
const MIN_TEXT_HEIGHT = 24;
const TARGET_TEXT_HEIGHT = 34;
const MIN_ENLARGEMENT = 1.3;
const MAX_ENLARGEMENT = 3;

interface Source {
  context: ServiceContext;
  imageUri: string;
  directoryUri: string;
  script: RecognitionScript;
}

interface TileFile {
  tile: Tile;
  uri: string;
}

type ScoredRecognition = TileRecognition & Legibility;

/** One recognition of the whole image. */
interface Pass {
  imageSize: Size;
  scale: number;
  recognitions: ScoredRecognition[];
}

function getScore({ characterCount, share }: Legibility): number {
  return characterCount * share;
}

function isConclusive({ characterCount, share }: Legibility): boolean {
  return share >= MIN_LEGIBLE_SHARE && characterCount >= MIN_CONCLUSIVE_CHARACTER_COUNT;
}

async function recognizeTile(source: Source, { tile, uri }: TileFile, rotation: Rotation): Promise<ScoredRecognition> {
  const { adapters, imaging } = source.context;
  const inputUri = rotation === 0 ? uri : `${source.directoryUri}/rotated-${adapters.system.createUuid()}.jpg`;
  if (rotation !== 0) {
    await imaging.withImage(uri, (image) => image.writeJpeg(inputUri, { rotation, quality: JPEG_QUALITY }));
  }
  const lines = await adapters.textRecognizer.recognizeText(inputUri, source.script);
  return { tile, rotation, lines, ...measureLegibility(lines.map((line) => line.text).join('\n')) };
}

async function findOrientation(source: Source, file: TileFile): Promise<ScoredRecognition> {
  let best = await recognizeTile(source, file, 0);
  if (best.share >= MIN_LEGIBLE_SHARE) return best;
  const minScore = getScore(best) * MIN_ROTATION_GAIN;
  for (const rotation of OTHER_ROTATIONS) {
    const candidate = await recognizeTile(source, file, rotation);
    if (getScore(candidate) > Math.max(minScore, getScore(best))) best = candidate;
    if (isConclusive(best)) break;
  }
  return best;
}

/** Without a `knownRotation`, tiles are searched for their orientation until one is conclusive. */
async function runPass(source: Source, getScale: (size: Size) => number, knownRotation?: Rotation): Promise<Pass> {
  const { adapters, imaging } = source.context;
  const { files, ...geometry } = await imaging.withImage(source.imageUri, async (image) => {
    const scale = getScale(image);
    const tileFiles: TileFile[] = [];
    for (const tile of planTiles(image, scale)) {
      const uri = `${source.directoryUri}/tile-${adapters.system.createUuid()}.jpg`;
      await image.writeJpeg(uri, { crop: tile.crop, size: tile.size, quality: JPEG_QUALITY });
      tileFiles.push({ tile, uri });
    }
    return { files: tileFiles, scale, imageSize: { width: image.width, height: image.height } };
  });

  const recognitions: ScoredRecognition[] = [];
  for (const file of files) {
    const rotation = knownRotation ?? recognitions.find(isConclusive)?.rotation;
    recognitions.push(
      await (rotation === undefined ? findOrientation(source, file) : recognizeTile(source, file, rotation)),
    );
  }
  return { ...geometry, recognitions };
}

/** Returns the factor that brings the median word to a legible height, or 1. */
function getEnlargement({ imageSize, recognitions, scale }: Pass): number {
  const heights = recognitions
    .flatMap(({ lines }) => lines.flatMap((line) => line.words))
    .flatMap(({ text, frame }) => (frame && text.length > 1 ? [Math.min(frame.width, frame.height)] : []))
    .sort((left, right) => left - right);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? MIN_TEXT_HEIGHT;
  if (medianHeight >= MIN_TEXT_HEIGHT) return 1;
  return Math.min(TARGET_TEXT_HEIGHT / medianHeight, MAX_ENLARGEMENT, getMaxScale(imageSize) / scale);
}

/** Recognizes an image of any size and orientation. `directoryUri` receives the intermediate files. */
export async function recognizeImage(
  context: ServiceContext,
  imageUri: string,
  directoryUri: string,
): Promise<RecognizedText> {
  const source = { context, imageUri, directoryUri, script: await readRecognitionScript(context) };
  const firstPass = await runPass(source, getInitialScale);
  const firstText = combineTiles(firstPass.recognitions, firstPass.imageSize);
  const enlargement = getEnlargement(firstPass);
  if (enlargement < MIN_ENLARGEMENT) return firstText;

  const rotation = firstPass.recognitions.find(isConclusive)?.rotation;
  const secondPass = await runPass(source, () => firstPass.scale * enlargement, rotation);
  const secondText = combineTiles(secondPass.recognitions, secondPass.imageSize);
  const scoreText = ({ text }: RecognizedText) => getScore(measureLegibility(text));
  const isSecondBetter = scoreText(secondText) >= scoreText(firstText);
  return isSecondBetter ? appendMissingWords(secondText, firstText) : appendMissingWords(firstText, secondText);
}
