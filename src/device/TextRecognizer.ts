import type { Rectangle } from '@/utils/geometry';

export const RECOGNITION_SCRIPTS = ['latin', 'chinese', 'japanese', 'korean', 'devanagari'] as const;
export type RecognitionScript = (typeof RECOGNITION_SCRIPTS)[number];

export interface RecognizedWord {
  text: string;
  /** In pixels. Android may omit it. */
  frame: Rectangle | null;
}

export interface RecognizedLine {
  text: string;
  words: RecognizedWord[];
}

export interface TextRecognizer {
  /** `jpegUri` must be a valid JPEG without EXIF orientation: other input can crash the recognizer on iOS. */
  recognizeText(jpegUri: string, script: RecognitionScript): Promise<RecognizedLine[]>;
}
