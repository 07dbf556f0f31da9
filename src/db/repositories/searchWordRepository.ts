import type { SqlExecutor } from '@/device/SqliteConnection';

import { buildSql, buildSqlList, joinSql } from '../sqlFragment';
import type { EntryKey } from './searchEntryRepository';

export interface VocabularyWord {
  id: number;
  word: string;
}

export interface EntryWords extends EntryKey {
  words: string[];
}

/** The parameter is an array of `EntryWords`. Materializing parses each element once, not once for each word. */
const SELECT_POSTINGS = `
  WITH entry AS MATERIALIZED (
    SELECT value ->> 'recordSequence' AS sequence, value ->> 'number' AS number, value -> 'words' AS words
    FROM json_each(?))
  SELECT search_word.id, sequence, number
  FROM entry CROSS JOIN json_each(words) CROSS JOIN search_word ON word = value`;

function serializeDistinctWords(entries: EntryWords[]): string {
  return JSON.stringify([...new Set(entries.flatMap((entry) => entry.words))]);
}

export async function insertPostings(sql: SqlExecutor, entries: EntryWords[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO search_word (word) SELECT value FROM json_each(?)', [
    serializeDistinctWords(entries),
  ]);
  await sql.run(`INSERT INTO search_posting ${SELECT_POSTINGS} ORDER BY 1`, [JSON.stringify(entries)]);
}

/** Also deletes the words that are left without a posting. */
export async function deletePostings(sql: SqlExecutor, entries: EntryWords[]): Promise<void> {
  await sql.run(`DELETE FROM search_posting WHERE (word_id, record_sequence, entry_number) IN (${SELECT_POSTINGS})`, [
    JSON.stringify(entries),
  ]);
  await sql.run(
    `DELETE FROM search_word WHERE word IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM search_posting WHERE word_id = search_word.id)`,
    [serializeDistinctWords(entries)],
  );
}

function quoteFtsString(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/**
 * Returns the sequences of the records that have one of `wordIds`, or a word that contains one of `fragments`.
 * A fragment has at least three characters. Returns null, without reading further, once a limit is reached.
 */
export async function selectRecordsWithWords(
  sql: SqlExecutor,
  { fragments, wordIds }: { fragments: string[]; wordIds: number[] },
  { maxWordCount, maxPostingCount }: { maxWordCount: number; maxPostingCount: number },
): Promise<number[] | null> {
  const { text, parameters } = buildSql`
    WITH word AS MATERIALIZED (
      SELECT value AS id FROM json_each(${JSON.stringify(wordIds)})
      UNION ALL
      SELECT rowid FROM search_word_trigram(${fragments.map(quoteFtsString).join(' OR ')})
      LIMIT ${maxWordCount})
    SELECT json_group_array(record_sequence) AS sequences
    FROM (SELECT record_sequence FROM word CROSS JOIN search_posting ON word_id = word.id
      LIMIT iif((SELECT count(*) FROM word) < ${maxWordCount}, ${maxPostingCount}, 0))
    HAVING count(*) < ${maxPostingCount} AND (SELECT count(*) FROM word) < ${maxWordCount}`;
  const [row] = await sql.getRows<{ sequences: string }>(text, parameters);
  return row ? JSON.parse(row.sequences) : null;
}

/** Passes a word that contains all but `maxMissingCount` of `substrings`. */
export interface SubstringFilter {
  substrings: string[];
  maxMissingCount: number;
}

export interface WordCriteria {
  /** The word, with a space on each side, contains one of these. Each has at least three characters. */
  fragments: string[];
  minLength: number;
  filters: SubstringFilter[];
}

/** Returns the words that meet `criteria`, and those of `exactWords` that exist. */
export function selectWords(sql: SqlExecutor, criteria: WordCriteria, exactWords: string[]): Promise<VocabularyWord[]> {
  const conditions = criteria.filters.map(({ substrings, maxMissingCount }) => {
    const absences = substrings.map((substring) => buildSql`NOT instr(word, ${substring})`);
    return buildSql`${joinSql('+', absences)} <= ${maxMissingCount}`;
  });
  const { text, parameters } = buildSql`
    SELECT id, word FROM search_word_trigram(${criteria.fragments.map(quoteFtsString).join(' OR ')}) AS hit
      CROSS JOIN search_word ON id = hit.rowid
    WHERE length(word) >= ${criteria.minLength} AND ${joinSql('AND', conditions)}
    UNION
    SELECT id, word FROM search_word WHERE word IN ${buildSqlList(exactWords)}`;
  return sql.getRows(text, parameters);
}
