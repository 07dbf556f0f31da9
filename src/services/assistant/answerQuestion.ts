import { z } from 'zod';

import {
  hasDeletedSource,
  insertSources,
  selectAnsweredQuestions,
  selectExchange,
  selectSourceIds,
} from '@/db/repositories/chatRepository';
import type { SqlExecutor } from '@/device/SqliteConnection';
import { t } from '@/i18n';

import { getCurrentDueDate } from '../reminders/recurrence';
import { isSearchableQuery } from '../search/parseQuery';
import { ServiceError } from '../ServiceError';
import { collectEvidence, type RecordEvidence } from './collectEvidence';
import { SEND_LIMITS } from './limits';
import { createTextSchema, MAX_REPLY_TEXT_LENGTH, parseModelReply, truncateText } from './modelReply';
import { buildMessages, type HistoryEntry, type PromptRecord } from './prompts';
import type { AssistantContext, ChatRequest, Reply, StoredQuote } from './types';

const MAX_TERM_LENGTH = 60;
const MAX_QUOTE_COUNT = 3;

const searchPlanSchema = z
  .object({ searchTerms: z.array(createTextSchema(MAX_TERM_LENGTH)) })
  .transform(({ searchTerms }) =>
    [...new Set(searchTerms.filter(isSearchableQuery))].slice(0, SEND_LIMITS.searchTermCount),
  );

const answerSchema = z.object({
  answer: createTextSchema(MAX_REPLY_TEXT_LENGTH).min(1),
  sources: z.array(z.coerce.number()).catch([]),
});

/** Runs before the sources are sent, so that deleting one from then on also deletes the exchange. */
async function linkSources(sql: SqlExecutor, exchangeId: number, sourceIds: string[]): Promise<void> {
  const isStale = !(await selectExchange(sql, exchangeId)) || (await hasDeletedSource(sql, sourceIds));
  if (isStale) throw new ServiceError('aiSourceDeleted');
  await insertSources(sql, exchangeId, sourceIds);
}

/** Returns the recent questions, oldest first. The reply can repeat them, so the exchange inherits their sources. */
function attachHistory({ adapters, database }: AssistantContext, exchangeId: number): Promise<HistoryEntry[]> {
  const { historyAgeMs, historyExchangeCount: limit, historyMessageLength } = SEND_LIMITS;
  return database.runTransaction(async (sql) => {
    const minTime = adapters.system.getTime() - historyAgeMs;
    const exchanges = await selectAnsweredQuestions(sql, { beforeId: exchangeId, minTime, limit });
    await linkSources(
      sql,
      exchangeId,
      await selectSourceIds(
        sql,
        exchanges.map(({ id }) => id),
      ),
    );
    return exchanges.reverse().map(({ userText, replyText }) => ({
      question: truncateText(userText, historyMessageLength),
      answer: truncateText(replyText ?? '', historyMessageLength),
    }));
  });
}

function listSourceIds({ record, passages }: RecordEvidence): string[] {
  return [record.id, ...passages.flatMap(({ quote }) => quote.part?.id ?? [])];
}

/** Numbers the excerpts from 1, across records. */
function describeRecords(evidence: RecordEvidence[]): PromptRecord[] {
  let number = 0;
  return evidence.map(({ record, passages }) => ({
    title: record.title,
    reminders: record.reminders
      .filter((reminder) => !reminder.done)
      .slice(0, SEND_LIMITS.remindersPerRecord)
      .map((reminder) => ({ type: reminder.type, label: reminder.label, date: getCurrentDueDate(reminder) })),
    excerpts: passages.map(({ text }) => ({ number: ++number, text })),
  }));
}

/** The model only chooses among the local quotes. Without a valid choice, each record's first quote is shown. */
function selectQuotes(evidence: RecordEvidence[], numbers: number[]): StoredQuote[] {
  const passages = evidence.flatMap((item) => item.passages);
  const cited = [...new Set(numbers)].flatMap((number) => passages[number - 1] ?? []);
  const selected = cited.length > 0 ? cited : evidence.flatMap((item) => item.passages.slice(0, 1));
  return selected.slice(0, MAX_QUOTE_COUNT).map((passage) => passage.quote);
}

async function describeEmptyResult({ indexing }: AssistantContext, terms: string[]): Promise<string> {
  if (terms.length === 0) return t('assistant.replies.noSearch');
  const text = t('assistant.replies.noHit', {
    terms: terms.map((term) => t('assistant.quoted', { text: term })).join(', '),
  });
  const count = await indexing.countUnfinishedParts();
  return count > 0 ? `${text} ${t('assistant.replies.processing', { count })}` : text;
}

/** The finding flow: one request for search terms, a local search, and one request to word the answer. */
export async function answerQuestion(context: AssistantContext, request: ChatRequest): Promise<Reply> {
  const { adapters, client, database } = context;
  const { exchange, signal, setPhase } = request;
  const input = { message: exchange.userText, history: await attachHistory(context, exchange.id) };

  const searchMessages = buildMessages(adapters.system, { task: 'search', ...input });
  const terms = parseModelReply(await client.requestCompletion(searchMessages, signal), searchPlanSchema);

  setPhase('searching');
  const evidence = await collectEvidence(context, terms);
  if (evidence.length === 0) return { text: await describeEmptyResult(context, terms), quotes: [] };
  await database.runTransaction((sql) => linkSources(sql, exchange.id, evidence.flatMap(listSourceIds)));

  setPhase('waiting');
  const answerMessages = buildMessages(adapters.system, {
    task: 'answer',
    ...input,
    records: describeRecords(evidence),
  });
  const { answer, sources } = parseModelReply(await client.requestCompletion(answerMessages, signal), answerSchema);
  return { text: answer, quotes: selectQuotes(evidence, sources) };
}
