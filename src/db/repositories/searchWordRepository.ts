import type { SqlExecutor } from '@/device/SqliteConnection';
import type { VocabularyWord } from '@/services/search/types';

import { buildSql, type SqlFragment } from '../sqlFragment';
import { getLetterMask, hashWord, TRIGRAM_LENGTH } from '../wordKeys';
import type { EntryKey } from './searchEntryRepository';

export interface EntryWords extends EntryKey {
  words: string[];
}

/** Returns the ids of those of `words` that are in the vocabulary. */
export async function selectWordIds(sql: SqlExecutor, words: string[]): Promise<Map<string, number>> {
  const hashesByWord = Object.fromEntries(words.map((word) => [word, hashWord(word)]));
  const [row] = await sql.getRows<{ pairs: string }>(
    `SELECT json_group_array(json_array(word, search_word.id)) AS pairs
     FROM json_each(?) CROSS JOIN search_word ON hash = value AND word = key`,
    [JSON.stringify(hashesByWord)],
  );
  return new Map(JSON.parse(row?.pairs ?? '[]'));
}

function buildPostingTable(entries: EntryWords[], wordIds: Map<string, number>): SqlFragment {
  const rows = entries.map(({ recordSequence, number, words }) => [
    recordSequence,
    number,
    words.map((word) => wordIds.get(word)),
  ]);
  // Materializing parses each entry once, not once for each word.
  return buildSql`
    WITH entry AS MATERIALIZED (
      SELECT value ->> 0 AS sequence, value ->> 1 AS number, value -> 2 AS ids FROM json_each(${JSON.stringify(rows)}))
    SELECT value, sequence, number FROM entry CROSS JOIN json_each(ids)`;
}

export async function insertPostings(sql: SqlExecutor, entries: EntryWords[]): Promise<void> {
  const words = [...new Set(entries.flatMap((entry) => entry.words))];
  const wordIds = await selectWordIds(sql, words);
  const newWords = words.filter((word) => !wordIds.has(word));
  if (newWords.length > 0) {
    // In mask order, because FTS5 starts a new segment whenever a rowid is lower than the one before.
    const rows = await sql.getRows<VocabularyWord>(
      `INSERT INTO search_word (word, hash, letter_mask)
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) ORDER BY 3 RETURNING id, word`,
      [JSON.stringify(newWords.map((word) => [word, hashWord(word), getLetterMask(word)]))],
    );
    for (const { id, word } of rows) wordIds.set(word, id);
  }
  const { text, parameters } = buildSql`INSERT INTO search_posting ${buildPostingTable(entries, wordIds)}`;
  await sql.run(text, parameters);
}

/** FTS5 keeps the trigram that starts a page as that page's key, even after its last occurrence is deleted. */
async function hasObsoletePageKey(sql: SqlExecutor, words: string[]): Promise<boolean> {
  const trigrams = words.filter((word) => [...word].length === TRIGRAM_LENGTH);
  const rows = await sql.getRows(
    `WITH page_key AS MATERIALIZED (
       SELECT CAST(substr(term, 2) AS TEXT) AS trigram FROM search_word_trigram_idx
       WHERE trigram IN (SELECT value FROM json_each(?)))
     SELECT 1 FROM page_key WHERE NOT EXISTS (SELECT 1 FROM search_word_trigram(format('"%w"', trigram)))`,
    [JSON.stringify(trigrams)],
  );
  return rows.length > 0;
}

/** Merges the index into new pages. The temporary row adds a segment, because FTS5 does not merge a single one. */
function rewriteTrigramIndex(sql: SqlExecutor): Promise<void> {
  return sql.executeScript(
    `INSERT INTO search_word_trigram (rowid, padded_word) VALUES (0, '   ');
     INSERT INTO search_word_trigram (search_word_trigram) VALUES ('optimize');
     INSERT INTO search_word_trigram (search_word_trigram, rowid, padded_word) VALUES ('delete', 0, '   ')`,
  );
}

/** Also deletes the words that are left without a posting. */
export async function deletePostings(sql: SqlExecutor, entries: EntryWords[]): Promise<void> {
  const wordIds = await selectWordIds(
    sql,
    entries.flatMap((entry) => entry.words),
  );
  const { text, parameters } = buildSql`
    DELETE FROM search_posting
    WHERE (word_id, record_sequence, entry_number) IN (${buildPostingTable(entries, wordIds)})`;
  await sql.run(text, parameters);
  await sql.run(
    `DELETE FROM search_word WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM search_posting WHERE word_id = search_word.id)`,
    [JSON.stringify([...wordIds.values()])],
  );
  if (await hasObsoletePageKey(sql, [...wordIds.keys()])) await rewriteTrigramIndex(sql);
}
