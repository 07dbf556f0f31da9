export const createExportTables = `
  -- The export history. It stays on this phone, and holds settings but no pixels.
  CREATE TABLE shared_copy (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL REFERENCES record (id) ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    purpose TEXT NOT NULL,
    options TEXT NOT NULL, -- JSON
    pages TEXT NOT NULL -- JSON: part id, page and redactions. A part may since have been removed.
  ) STRICT;
  CREATE INDEX shared_copy_by_record ON shared_copy (record_id, created_at);
  CREATE INDEX shared_copy_by_date ON shared_copy (created_at);
`;
