import { joinNumbers, STANDALONE_CHARACTER } from './foldText';

/**
 * Returns the distinct vocabulary words of folded text. A number is one word, without its separators.
 * A standalone character is paired with the one after it, because a single character narrows a search too little.
 */
export function extractWords(foldedText: string): string[] {
  const words = joinNumbers(foldedText).match(/[^ ]+/g) ?? [];
  if (!STANDALONE_CHARACTER.test(foldedText)) return [...new Set(words)];
  const isStandalone = words.map((word) => STANDALONE_CHARACTER.test(word));
  const pairedWords = words.map((word, index) =>
    isStandalone[index] && isStandalone[index + 1] ? `${word} ${words[index + 1]}` : word,
  );
  return [...new Set(pairedWords)];
}
