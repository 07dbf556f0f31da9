export const TRIGRAM_LENGTH = 3;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. It is stored, so it can change only with a migration. */
export function hashWord(word: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < word.length; index++) hash = Math.imul(hash ^ word.charCodeAt(index), FNV_PRIME);
  return hash | 0;
}

/** Sets one of 31 bits for each character. An edit sets at most one bit and clears at most one. It is stored too. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 31);
  return mask;
}
