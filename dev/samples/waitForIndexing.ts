import type { Services } from '@/services/openServices';

const POLL_INTERVAL_MS = 20;

/** Resolves once no part waits for indexing. The services must have been started. */
export async function waitForIndexing({ context }: Services): Promise<void> {
  const query = "SELECT 1 FROM part WHERE index_state IN ('pending', 'processing') LIMIT 1";
  while ((await context.database.getRows(query)).length > 0) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
