import type { Line, PSM, Worker } from 'tesseract.js';

import type { FileStore } from '@/device/FileStore';
import type { RecognizedLine, TextRecognizer } from '@/device/TextRecognizer';

import { readJpeg } from './readJpeg';

/** Finds text blocks anywhere on the page, without orientation detection. */
const AUTOMATIC_SEGMENTATION = '3' as PSM;
const SPACE_BETWEEN_HAN = /(?<=\p{Script=Han}) (?=\p{Script=Han})/gu;

function convertLine({ text, words }: Line): RecognizedLine {
  return {
    // Tesseract separates Chinese words with spaces; ML Kit does not.
    text: text.trim().replace(SPACE_BETWEEN_HAN, ''),
    words: words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      frame: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    })),
  };
}

/** Stands in for ML Kit. It has a Chinese model, and reads only the Latin text of the other scripts. */
export function createTesseractRecognizer(
  files: FileStore,
  createWorker: (language: string) => Promise<Worker>,
): TextRecognizer & { terminate(): Promise<void> } {
  const workers = new Map<string, Promise<Worker>>();

  async function startWorker(language: string): Promise<Worker> {
    const worker = await createWorker(language);
    await worker.setParameters({ tessedit_pageseg_mode: AUTOMATIC_SEGMENTATION, debug_file: '/dev/null' });
    return worker;
  }

  return {
    async recognizeText(jpegUri, script) {
      const bytes = await readJpeg(files, jpegUri);
      const language = script === 'chinese' ? 'chi_sim' : 'eng';
      const worker = workers.get(language) ?? startWorker(language);
      workers.set(language, worker);
      // tesseract.js accepts any Uint8Array, although its types name only Buffer.
      const { data } = await (await worker).recognize(bytes as Buffer, {}, { blocks: true, text: false });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
      return lines.map(convertLine).filter((line) => line.text);
    },
    async terminate() {
      for (const worker of workers.values()) await (await worker).terminate();
      workers.clear();
    },
  };
}
