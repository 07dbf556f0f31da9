import type { SqlExecutor } from '@/device/SqliteConnection';
import type { ChatMessage, StoredExchange } from '@/services/assistant/types';

interface ExchangeRow extends Omit<StoredExchange, 'quotes'> {
  quotes: string | null;
}

const SELECT_EXCHANGES = `
  SELECT exchange.id, exchange.draft_id AS draftId, request.text AS userText, reply.text AS replyText, reply.quotes
  FROM chat_exchange AS exchange
  JOIN chat_message AS request ON request.exchange_id = exchange.id AND request.role = 'user'
  LEFT JOIN chat_message AS reply ON reply.exchange_id = exchange.id AND reply.role = 'assistant'`;

/** Returns the newest exchange first. */
async function selectExchangesWhere(
  sql: SqlExecutor,
  condition: string,
  parameters: number[],
  limit: number,
): Promise<StoredExchange[]> {
  const statement = `${SELECT_EXCHANGES} WHERE ${condition} ORDER BY exchange.id DESC LIMIT ?`;
  const rows = await sql.getRows<ExchangeRow>(statement, [...parameters, limit]);
  return rows.map((row) => ({ ...row, quotes: JSON.parse(row.quotes ?? '[]') }));
}

export async function selectExchange(sql: SqlExecutor, id: number): Promise<StoredExchange | null> {
  const [exchange] = await selectExchangesWhere(sql, 'exchange.id = ?', [id], 1);
  return exchange ?? null;
}

export function selectExchangesBefore(sql: SqlExecutor, beforeId: number, limit: number): Promise<StoredExchange[]> {
  return selectExchangesWhere(sql, 'exchange.id < ?', [beforeId], limit);
}

/** Returns the questions before `beforeId` that were answered at or after `minTime`. */
export function selectAnsweredQuestions(
  sql: SqlExecutor,
  { beforeId, minTime, limit }: { beforeId: number; minTime: number; limit: number },
): Promise<StoredExchange[]> {
  const condition = 'exchange.id < ? AND exchange.draft_id IS NULL AND reply.created_at >= ?';
  return selectExchangesWhere(sql, condition, [beforeId, minTime], limit);
}

export async function insertExchange(sql: SqlExecutor, draftId: string | null): Promise<number> {
  const [row] = await sql.getRows<{ id: number }>('INSERT INTO chat_exchange (draft_id) VALUES (?) RETURNING id', [
    draftId,
  ]);
  return row!.id;
}

/** Inserts nothing when the exchange has been deleted. */
export async function insertMessage(sql: SqlExecutor, exchangeId: number, message: ChatMessage): Promise<void> {
  await sql.run(
    `INSERT INTO chat_message (id, exchange_id, role, text, quotes, created_at)
     SELECT ?, id, ?, ?, ?, ? FROM chat_exchange WHERE id = ?`,
    [message.id, message.role, message.text, JSON.stringify(message.quotes), message.createdAt, exchangeId],
  );
}

export async function insertSources(sql: SqlExecutor, exchangeId: number, sourceIds: string[]): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO chat_source (exchange_id, source_id) SELECT ?, value FROM json_each(?)', [
    exchangeId,
    JSON.stringify(sourceIds),
  ]);
}

export async function selectSourceIds(sql: SqlExecutor, exchangeIds: number[]): Promise<string[]> {
  const rows = await sql.getRows<{ id: string }>(
    'SELECT DISTINCT source_id AS id FROM chat_source WHERE exchange_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(exchangeIds)],
  );
  return rows.map((row) => row.id);
}

/** True when one of `sourceIds` is neither a record nor a part. */
export async function hasDeletedSource(sql: SqlExecutor, sourceIds: string[]): Promise<boolean> {
  const rows = await sql.getRows(
    `SELECT 1 FROM json_each(?) AS source
     WHERE NOT EXISTS (SELECT 1 FROM record WHERE record.id = source.value)
       AND NOT EXISTS (SELECT 1 FROM part WHERE part.id = source.value)`,
    [JSON.stringify(sourceIds)],
  );
  return rows.length > 0;
}

/** Returns the assistant's drafts: those with parts first, then the most recently used. */
export async function selectAssistantDrafts(sql: SqlExecutor): Promise<{ id: string; exchangeId: number | null }[]> {
  return sql.getRows(
    `SELECT draft.id, chat_exchange.id AS exchangeId
     FROM draft LEFT JOIN chat_exchange ON draft_id = draft.id
     WHERE origin = 'assistant'
     ORDER BY EXISTS (SELECT 1 FROM draft_part WHERE draft_part.draft_id = draft.id) DESC, updated_at DESC`,
  );
}

/** Deletes the exchanges whose draft was discarded instead of saved. Returns true when there were any. */
export async function deleteDiscardedExchanges(sql: SqlExecutor): Promise<boolean> {
  const { changeCount } = await sql.run(
    `DELETE FROM chat_exchange WHERE draft_id IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM draft WHERE draft.id = draft_id)
       AND NOT EXISTS (SELECT 1 FROM record WHERE record.id = draft_id)`,
  );
  return changeCount > 0;
}

export async function deleteAllExchanges(sql: SqlExecutor): Promise<void> {
  await sql.run('DELETE FROM chat_exchange');
}
