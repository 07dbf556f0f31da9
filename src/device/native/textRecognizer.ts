import TextRecognition, { type TextElement, TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { RecognitionScript, RecognizedWord, TextRecognizer } from '../TextRecognizer';

const ML_KIT_SCRIPTS: Record<RecognitionScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  chinese: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

function toRecognizedWord({ text, frame }: TextElement): RecognizedWord {
  return { text, frame: frame ? { x: frame.left, y: frame.top, width: frame.width, height: frame.height } : null };
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(jpegUri, script) {
    const { blocks } = await TextRecognition.recognize(jpegUri, ML_KIT_SCRIPTS[script]);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ text, elements }) => ({ text, words: elements.map(toRecognizedWord) }));
  },
};
