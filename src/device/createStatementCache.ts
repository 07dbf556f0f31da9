import { Mutex } from 'async-mutex';

/** A search prepares a variant of each statement for each shape of query. */
export const MAX_STATEMENT_COUNT = 200;

export interface StatementCache<Statement> {
  /** Calls `execute` with the prepared statement for `text`, one call at a time. It must read all of the rows. */
  withStatement<Result>(text: string, execute: (statement: Statement) => Promise<Result>): Promise<Result>;
  /** Finalizes every statement, which SQLite requires before a connection closes. */
  clear(): Promise<void>;
}

/** Keeps the most recently used statements of one connection prepared. */
export function createStatementCache<Statement>(
  prepare: (text: string) => Promise<Statement>,
  finalize: (statement: Statement) => Promise<void>,
): StatementCache<Statement> {
  const mutex = new Mutex();
  /** In order of last use. */
  const statements = new Map<string, Statement>();

  async function evictUntil(maxCount: number): Promise<void> {
    for (const [text, statement] of statements) {
      if (statements.size <= maxCount) return;
      statements.delete(text);
      await finalize(statement);
    }
  }

  async function withStatement<Result>(text: string, execute: (statement: Statement) => Promise<Result>) {
    if (!statements.has(text)) await evictUntil(MAX_STATEMENT_COUNT - 1);
    const statement = statements.get(text) ?? (await prepare(text));
    statements.delete(text);
    try {
      const result = await execute(statement);
      statements.set(text, statement);
      return result;
    } catch (error) {
      // Finalizing a failed statement reports its error once more.
      await Promise.allSettled([finalize(statement)]);
      throw error;
    }
  }

  return {
    withStatement: (text, execute) => mutex.runExclusive(() => withStatement(text, execute)),
    clear: () => mutex.runExclusive(() => evictUntil(0)),
  };
}
