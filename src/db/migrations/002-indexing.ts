export const createIndexingTables = `
  -- One row for each part whose text is still to be read. Queuing a part again replaces its row, and with it the id.
  CREATE TABLE index_job (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    part_id TEXT NOT NULL UNIQUE REFERENCES part ON DELETE CASCADE,
    is_reindex INTEGER NOT NULL,
    next_page INTEGER NOT NULL DEFAULT 1,
    remaining_page_count INTEGER NOT NULL, -- 1 until the page count is known.
    attempt_count INTEGER NOT NULL DEFAULT 0, -- Attempts at next_page, counted before they start.
    has_failed_page INTEGER NOT NULL DEFAULT 0,
    has_crashed_page INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX index_job_by_priority ON index_job (is_reindex, remaining_page_count);
`;
