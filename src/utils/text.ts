/** Removes NUL and unpaired surrogates, which SQLite would truncate or mangle and PostgreSQL rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}
