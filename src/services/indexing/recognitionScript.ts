import { z } from 'zod';

import { readSetting, type Setting } from '@/db/repositories/settingRepository';
import { RECOGNITION_SCRIPTS, type RecognitionScript } from '@/device/TextRecognizer';

import type { ServiceContext } from '../ServiceContext';

/** Null follows the phone's language. */
export const recognitionScriptSetting: Setting<RecognitionScript | null> = {
  key: 'recognitionScript',
  schema: z.enum(RECOGNITION_SCRIPTS).nullable(),
  defaultValue: null,
};

/** BCP 47 language and script subtags. Each of these models also reads Latin text. */
const SUBTAGS_BY_SCRIPT: [RecognitionScript, string[]][] = [
  ['chinese', ['zh', 'yue', 'Hans', 'Hant']],
  ['japanese', ['ja']],
  ['korean', ['ko']],
  ['devanagari', ['hi', 'mr', 'ne', 'sa', 'kok', 'mai', 'bho', 'brx', 'doi', 'Deva']],
];

function getScriptOfLanguage(languageTag: string): RecognitionScript {
  const leadingSubtags = languageTag.split('-', 2);
  const entry = SUBTAGS_BY_SCRIPT.find(([, subtags]) => leadingSubtags.some((subtag) => subtags.includes(subtag)));
  return entry?.[0] ?? 'latin';
}

export async function readRecognitionScript({ adapters, database }: ServiceContext): Promise<RecognitionScript> {
  const chosenScript = await readSetting(database, recognitionScriptSetting);
  return chosenScript ?? getScriptOfLanguage(adapters.system.getLocale().languageTag);
}
