/**
 * Logs a failure that no screen can show. Only the error's class is written, because
 * messages from SQLite, the file system and the network can quote document content.
 */
export function logError(operation: string, error: unknown): void {
  // eslint-disable-next-line no-console -- The app's only log statement.
  console.error(`${operation} failed with ${error instanceof Error ? error.name : typeof error}.`);
}
