import type { FileStore } from '@/device/FileStore';
import type { RecognitionScript, RecognizedLine, TextRecognizer } from '@/device/TextRecognizer';

import { readJpeg } from '../../dev/standIns/readJpeg';

type Recognition = string | RecognizedLine[] | Error;

export interface FakeRecognizer extends TextRecognizer {
  /** The result of every call for which none is queued. An Error rejects, and a pending promise blocks. */
  defaultResult: Recognition | Promise<Recognition>;
  /** Sets the result of one call. */
  enqueueResult(result: Recognition | Promise<Recognition>): void;
  calls: { jpegUri: string; script: RecognitionScript }[];
}

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 24;

/** Lays `text` out in a fixed-width font from the image's top left. */
function layOutText(text: string): RecognizedLine[] {
  return text
    .split('\n')
    .filter((line) => line.trim())
    .map((line, lineIndex) => ({
      text: line,
      words: [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word,
        frame: {
          x: index * CHARACTER_WIDTH,
          y: lineIndex * LINE_HEIGHT,
          width: word.length * CHARACTER_WIDTH,
          height: LINE_HEIGHT,
        },
      })),
    }));
}

export function createFakeRecognizer(files: FileStore): FakeRecognizer {
  const results: (Recognition | Promise<Recognition>)[] = [];
  const recognizer: FakeRecognizer = {
    defaultResult: '',
    calls: [],
    enqueueResult: (result) => void results.push(result),
    async recognizeText(jpegUri, script) {
      recognizer.calls.push({ jpegUri, script });
      await readJpeg(files, jpegUri);
      const result = await (results.shift() ?? recognizer.defaultResult);
      if (result instanceof Error) throw result;
      return typeof result === 'string' ? layOutText(result) : result;
    },
  };
  return recognizer;
}
