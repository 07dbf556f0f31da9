/** In the library directory. */
export const DATABASE_FILENAME = 'library.db';

export type SqlValue = string | number | null;

/** Runs statements with positional `?` parameters. */
export interface SqlExecutor {
  /** Runs a script of one or more statements without parameters. */
  executeScript(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<{ changeCount: number; lastRowId: number }>;
  getRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection with FTS5. `openDatabase` configures it and serializes its use. */
export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}
