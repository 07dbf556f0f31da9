export const createSyncTables = `
  -- Pulled versions that are not merged yet, in the server's order. They let the cursor pass a failed download.
  CREATE TABLE incoming_version (
    sequence INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL UNIQUE,
    version TEXT NOT NULL -- JSON as received; validated when it is merged
  ) STRICT;

  -- The spelling and color last exchanged with the server. A category that differs has a change to push.
  CREATE TABLE synced_category (
    category_id TEXT PRIMARY KEY REFERENCES category ON DELETE CASCADE,
    name TEXT NOT NULL,
    color TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;
