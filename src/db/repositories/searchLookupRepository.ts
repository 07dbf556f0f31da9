import type { SqlExecutor } from '@/device/SqliteConnection';
import type { Postings, VocabularyWord } from '@/services/search/types';

import { buildRowCount, buildSql, joinSql, type SqlFragment } from '../sqlFragment';
import { getLetterMask } from '../wordKeys';
import { TITLE_ENTRY_NUMBER } from './searchEntryRepository';

/** A transposition changes three of a word's bigrams. */
const MAX_BIGRAMS_PER_EDIT = 3;

// The two halves of a rowid of search_word_trigram.
const HIT_LETTER_MASK = buildSql`(hit.rowid >> 32)`;
const HIT_WORD_ID = buildSql`(hit.rowid & 0xffffffff)`;

/** An FTS5 query for the padded words that contain every fragment of some group. Each has three characters or more. */
function createFragmentQuery(fragmentGroups: string[][]): string {
  const quoteFragment = (fragment: string) => `"${fragment.replaceAll('"', '""')}"`;
  return fragmentGroups.map((group) => group.map(quoteFragment).join(' AND ')).join(' OR ');
}

/**
 * Returns the postings of `wordIds` and of the words that contain one of `fragments`.
 * Returns null, without reading further, once a limit is reached.
 */
export async function selectPostings(
  sql: SqlExecutor,
  { fragments, wordIds }: { fragments: string[]; wordIds: number[] },
  { maxWordCount, maxPostingCount }: { maxWordCount: number; maxPostingCount: number },
): Promise<Postings | null> {
  const { text, parameters } = buildSql`
    WITH word AS MATERIALIZED (
      SELECT value AS id FROM json_each(${JSON.stringify(wordIds)})
      UNION ALL
      SELECT ${HIT_WORD_ID} FROM search_word_trigram(${createFragmentQuery(fragments.map((fragment) => [fragment]))}) AS hit
      LIMIT ${buildRowCount(maxWordCount)}),
    posting AS NOT MATERIALIZED (
      SELECT record_sequence, entry_number FROM word CROSS JOIN search_posting ON word_id = word.id)
    SELECT (SELECT json_object(
        'sequences', json_group_array(record_sequence), 'numbers', json_group_array(entry_number),
        'titleSequences', json_group_array(record_sequence) FILTER (WHERE entry_number = ${TITLE_ENTRY_NUMBER}))
      FROM posting) AS postings
    WHERE (SELECT count(*) FROM word) < ${maxWordCount}
      AND NOT EXISTS (SELECT 1 FROM posting LIMIT 1 OFFSET ${buildRowCount(maxPostingCount)})`;
  const [row] = await sql.getRows<{ postings: string }>(text, parameters);
  return row ? JSON.parse(row.postings) : null;
}

/** `bits & (bits - 1)` clears the lowest set bit. */
function buildBitCountLimit(bits: SqlFragment, maxCount: number): SqlFragment {
  return maxCount === 0 ? buildSql`${bits} = 0` : buildBitCountLimit(buildSql`(${bits} & (${bits} - 1))`, maxCount - 1);
}

export interface Similarity {
  word: string;
  maxEditCount: 1 | 2;
  /** With false, the edited word may also be inside a longer one. */
  isWholeWord: boolean;
}

/**
 * Returns the words that contain one of `fragmentGroups` and enough of the letters and bigrams of `word`.
 * These tests are cheap, and every similar word passes them, so that few edit distances need computing.
 */
export async function selectSimilarWordCandidates(
  sql: SqlExecutor,
  { word, maxEditCount, isWholeWord }: Similarity,
  fragmentGroups: string[][],
): Promise<VocabularyWord[]> {
  const mask = getLetterMask(word);
  const bigramAbsences = [...word.slice(1)].map(
    (character, index) => buildSql`NOT instr(word, ${word[index] + character})`,
  );
  // The edges of a whole word count as bigrams with the spaces around it.
  if (isWholeWord) {
    bigramAbsences.push(
      buildSql`unicode(word) != ${word.charCodeAt(0)}`,
      buildSql`substr(word, -1) != ${word.slice(-1)}`,
    );
  }
  const conditions = [
    buildBitCountLimit(buildSql`(~${HIT_LETTER_MASK} & ${mask})`, maxEditCount),
    buildBitCountLimit(buildSql`(${HIT_LETTER_MASK} & ${isWholeWord ? ~mask : 0})`, maxEditCount),
    buildSql`length(word) BETWEEN ${word.length - maxEditCount} AND ${isWholeWord ? word.length + maxEditCount : Number.MAX_SAFE_INTEGER}`,
    buildSql`${joinSql('+', bigramAbsences)} <= ${MAX_BIGRAMS_PER_EDIT * maxEditCount}`,
  ];
  const statement = buildSql`
    SELECT json_group_array(json_object('id', id, 'word', word)) AS words
    FROM search_word_trigram(${createFragmentQuery(fragmentGroups)}) AS hit CROSS JOIN search_word ON id = ${HIT_WORD_ID}
    WHERE ${joinSql('AND', conditions)}`;
  const [row] = await sql.getRows<{ words: string }>(statement.text, statement.parameters);
  return JSON.parse(row?.words ?? '[]');
}

export interface WordPair {
  pattern: string;
  /** The postings of the first word are read, so it should be the rarer. */
  wordIds: number[];
}

/** Returns the patterns of those `pairs` that some entry contains. */
export async function selectOccurringPatterns(sql: SqlExecutor, pairs: WordPair[]): Promise<string[]> {
  const rows = await sql.getRows<{ pattern: string }>(
    `WITH pair AS MATERIALIZED (
       SELECT value ->> 'pattern' AS pattern, value ->> '$.wordIds[0]' AS first_id, value ->> '$.wordIds[1]' AS second_id
       FROM json_each(?))
     SELECT pattern FROM pair WHERE EXISTS (
       SELECT 1 FROM search_posting AS first
         CROSS JOIN search_posting AS second USING (record_sequence, entry_number)
         CROSS JOIN search_entry AS entry ON entry.record_sequence = first.record_sequence AND number = first.entry_number
       WHERE first.word_id = first_id AND second.word_id = second_id AND instr(text, pattern))`,
    [JSON.stringify(pairs)],
  );
  return rows.map((row) => row.pattern);
}
