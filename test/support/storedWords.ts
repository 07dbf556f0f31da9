import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { listFilesBelow } from './libraryFiles';

export const UNIQUE_WORD_PATTERN = /zq[a-p]{10,17}qz/g;

function readFilesBelow(directory: string, encoding: BufferEncoding): string[] {
  return listFilesBelow(pathToFileURL(directory).href).map(
    (path) => path + readFileSync(join(directory, path)).toString(encoding),
  );
}

/** Returns those of the lowercase `words` whose bytes occur, in any case, in a file or a path below `directory`. */
export function findStoredWords(directory: string, words: string[]): string[] {
  const content = readFilesBelow(directory, 'utf8').join('\n').toLowerCase();
  return words.filter((word) => content.includes(word));
}

/** Like `findStoredWords` for words from `createUniqueWords`, in one pass over the files. */
export function findStoredUniqueWords(directory: string, words: string[]): string[] {
  const contents = readFilesBelow(directory, 'latin1');
  const storedWords = new Set(contents.flatMap((content) => content.match(UNIQUE_WORD_PATTERN) ?? []));
  return words.filter((word) => storedWords.has(word));
}

/** Returns distinct words in pseudorandom order, which match `UNIQUE_WORD_PATTERN` and occur in no other text. */
export function createUniqueWords(wordCount: number): string[] {
  return Array.from({ length: wordCount }, (_, index) => {
    const hash = createHash('sha256').update(String(index)).digest();
    const letterCodes = hash.subarray(0, 10 + (index % 8)).map((byte) => 'a'.charCodeAt(0) + (byte % 16));
    return `zq${String.fromCharCode(...letterCodes)}qz`;
  });
}
