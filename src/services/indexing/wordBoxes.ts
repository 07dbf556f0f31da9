// Turns the recognizer's output for rotated tiles into one page's text and word boxes.
import type { Rotation } from '@/device/ImageDecoder';
import type { RecognizedLine } from '@/device/TextRecognizer';
import type { Rectangle, Size } from '@/utils/geometry';
import { removeUnstorableCharacters } from '@/utils/text';

import type { WordBox } from '../records/types';
import { measureLegibility } from './legibility';
import type { Tile } from './tiles';

export interface RecognizedText {
  text: string;
  wordBoxes: WordBox[];
}

/** The lines found in `tile` after it was turned clockwise by `rotation`. */
export interface TileRecognition {
  tile: Tile;
  rotation: Rotation;
  lines: RecognizedLine[];
}

/** Four decimals are within half a pixel on an ordinary page; a long screenshot needs the fifth. */
const FRACTION_PRECISION = 1e5;

/** Maps a frame in the rotated tile to the tile before rotation, whose size is `size`. */
function undoRotation({ x, y, width, height }: Rectangle, rotation: Rotation, size: Size): Rectangle {
  switch (rotation) {
    case 0:
      return { x, y, width, height };
    case 90:
      return { x: y, y: size.height - x - width, width: height, height: width };
    case 180:
      return { x: size.width - x - width, y: size.height - y - height, width, height };
    case 270:
      return { x: size.width - y - height, y: x, width: height, height: width };
  }
}

function mapFrameToImage(frame: Rectangle, { tile: { crop, size }, rotation }: TileRecognition): Rectangle {
  const { x, y, width, height } = undoRotation(frame, rotation, size);
  const scaleX = crop.width / size.width;
  const scaleY = crop.height / size.height;
  return { x: crop.x + x * scaleX, y: crop.y + y * scaleY, width: width * scaleX, height: height * scaleY };
}

/** A word at the image's edge can be reported partly outside it, so only the edges between tiles exclude one. */
function isCenteredInCore(box: Rectangle, { core }: Tile, imageSize: Size): boolean {
  const x = Math.min(Math.max(box.x + box.width / 2, 0), imageSize.width - 1);
  const y = Math.min(Math.max(box.y + box.height / 2, 0), imageSize.height - 1);
  return x >= core.x && x < core.x + core.width && y >= core.y && y < core.y + core.height;
}

/** Returns the words that have a frame, with their offsets in `text` and their boxes in pixels of the image. */
function locateWords(text: string, line: RecognizedLine, recognition: TileRecognition): WordBox[] {
  let offset = 0;
  return line.words.flatMap((word) => {
    const start = text.indexOf(word.text, offset);
    if (start < 0 || !word.text) return [];
    offset = start + word.text.length;
    return word.frame ? [{ ...mapFrameToImage(word.frame, recognition), start, end: offset }] : [];
  });
}

function shiftOffsets(wordBoxes: WordBox[], distance: number): WordBox[] {
  return wordBoxes.map((box) => ({ ...box, start: box.start + distance, end: box.end + distance }));
}

/** Removes the words at either end of `line` that belong to a neighboring tile. */
function clipLineToCore(line: RecognizedLine, recognition: TileRecognition, imageSize: Size): RecognizedText {
  const text = removeUnstorableCharacters(line.text);
  const words = locateWords(text, line, recognition);
  if (words.length === 0) return { text, wordBoxes: [] };
  const ownWords = words.filter((word) => isCenteredInCore(word, recognition.tile, imageSize));
  const [firstWord, lastWord] = [ownWords[0], ownWords.at(-1)];
  if (!firstWord || !lastWord) return { text: '', wordBoxes: [] };
  const start = firstWord === words[0] ? 0 : firstWord.start;
  const end = lastWord === words.at(-1) ? text.length : lastWord.end;
  const keptWords = words.slice(words.indexOf(firstWord), words.indexOf(lastWord) + 1);
  return { text: text.slice(start, end), wordBoxes: shiftOffsets(keptWords, -start) };
}

function convertToFractions(box: WordBox, imageSize: Size): WordBox {
  const round = (value: number) => Math.round(value * FRACTION_PRECISION) / FRACTION_PRECISION;
  const toFraction = (pixels: number, length: number) => round(Math.min(Math.max(pixels / length, 0), 1));
  const x = toFraction(box.x, imageSize.width);
  const y = toFraction(box.y, imageSize.height);
  const width = round(toFraction(box.x + box.width, imageSize.width) - x);
  const height = round(toFraction(box.y + box.height, imageSize.height) - y);
  return { ...box, x, y, width, height };
}

/** Joins the tiles' lines. A word that two tiles overlap appears once, and lines of mere marks are left out. */
export function combineTiles(recognitions: TileRecognition[], imageSize: Size): RecognizedText {
  const lines = recognitions
    .flatMap((recognition) => recognition.lines.map((line) => clipLineToCore(line, recognition, imageSize)))
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
  let lineOffset = 0;
  const wordBoxes = lines.flatMap((line) => {
    const boxes = shiftOffsets(line.wordBoxes, lineOffset);
    lineOffset += line.text.length + 1;
    return boxes.map((box) => convertToFractions(box, imageSize));
  });
  return { text: lines.map((line) => line.text).join('\n'), wordBoxes };
}

/** Two readings of one image make different mistakes. This adds the well-formed words that only `other` has. */
export function appendMissingWords(primary: RecognizedText, other: RecognizedText): RecognizedText {
  let { text } = primary;
  const wordBoxes = [...primary.wordBoxes];
  for (const box of other.wordBoxes) {
    const word = other.text.slice(box.start, box.end);
    if (text.includes(word) || measureLegibility(word).share < 1) continue;
    text += `\n${word}`;
    wordBoxes.push({ ...box, start: text.length - word.length, end: text.length });
  }
  return { text, wordBoxes };
}
