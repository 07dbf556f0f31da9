function addToRecordTotal(row: 'old' | 'new', change: number): string {
  return `
    INSERT INTO record_total VALUES (coalesce(${row}.category_id, ''), ${row}.archived, ${change})
    ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count;`;
}

export const createRecordTables = `
  CREATE TABLE setting (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL -- JSON
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE category (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE, -- The case-folded name.
    color TEXT NOT NULL
  ) STRICT;

  CREATE TABLE record (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    note TEXT NOT NULL,
    category_id TEXT REFERENCES category ON DELETE SET NULL,
    archived INTEGER NOT NULL,
    is_conflict_copy INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX record_by_date ON record (archived, created_at);
  CREATE INDEX record_by_category ON record (category_id, archived, created_at);

  -- Counts that triggers maintain, so that no screen counts rows. category_id is '' for records without one.
  CREATE TABLE record_total (
    category_id TEXT NOT NULL,
    archived INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (category_id, archived)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER record_inserted AFTER INSERT ON record BEGIN ${addToRecordTotal('new', 1)} END;
  CREATE TRIGGER record_deleted AFTER DELETE ON record BEGIN ${addToRecordTotal('old', -1)} END;
  CREATE TRIGGER record_updated AFTER UPDATE OF category_id, archived ON record BEGIN
    ${addToRecordTotal('old', -1)} ${addToRecordTotal('new', 1)}
  END;

  -- A row without a record is a tombstone.
  CREATE TABLE record_version (
    record_id TEXT PRIMARY KEY,
    edit_id TEXT NOT NULL,
    edit_history TEXT NOT NULL, -- JSON array of edit ids
    updated_at INTEGER NOT NULL,
    sync_state TEXT NOT NULL
  ) STRICT;
  CREATE INDEX record_version_unsynced ON record_version (updated_at) WHERE sync_state != 'synced';

  -- A part's id names immutable bytes, which a record and its conflict copies share.
  CREATE TABLE part (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    filename TEXT NOT NULL,
    mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    local_path TEXT NOT NULL, -- Relative to the library directory.
    page_count INTEGER,
    thumbnail_width INTEGER,
    thumbnail_height INTEGER,
    index_state TEXT NOT NULL,
    index_error TEXT,
    has_text INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX part_by_index_state ON part (index_state);

  CREATE TABLE part_total (
    kind TEXT PRIMARY KEY,
    size_bytes INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER part_inserted AFTER INSERT ON part BEGIN
    INSERT INTO part_total VALUES (new.kind, new.size_bytes)
    ON CONFLICT DO UPDATE SET size_bytes = size_bytes + new.size_bytes;
  END;
  CREATE TRIGGER part_deleted AFTER DELETE ON part BEGIN
    UPDATE part_total SET size_bytes = size_bytes - old.size_bytes WHERE kind = old.kind;
  END;

  CREATE TABLE record_part (
    record_id TEXT NOT NULL REFERENCES record (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    part_id TEXT NOT NULL REFERENCES part,
    PRIMARY KEY (record_id, position)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX record_part_by_part ON record_part (part_id);

  CREATE TABLE page_text (
    id INTEGER PRIMARY KEY,
    part_id TEXT NOT NULL REFERENCES part ON DELETE CASCADE,
    page INTEGER NOT NULL,
    text TEXT NOT NULL,
    word_boxes TEXT, -- JSON; NULL for embedded and plain text
    UNIQUE (part_id, page)
  ) STRICT;

  CREATE TABLE reminder (
    record_id TEXT NOT NULL REFERENCES record (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    due_date TEXT NOT NULL,
    offset_days INTEGER NOT NULL,
    repeat TEXT NOT NULL,
    label TEXT,
    done INTEGER NOT NULL,
    completed_through TEXT,
    next_due_date TEXT, -- Derived; NULL when nothing is due.
    PRIMARY KEY (record_id, id)
  ) STRICT;
  CREATE INDEX reminder_by_date ON reminder (next_due_date, record_id, id);
  -- The part of the due date that every occurrence shares: DD, MM-DD or YYYY-MM-DD.
  CREATE INDEX reminder_by_recurrence ON reminder (
    substr(due_date, CASE repeat WHEN 'monthly' THEN 9 WHEN 'yearly' THEN 6 ELSE 1 END), next_due_date, record_id, id
  );

  CREATE TABLE draft (
    id TEXT PRIMARY KEY,
    origin TEXT NOT NULL,
    content TEXT NOT NULL, -- JSON
    base TEXT NOT NULL, -- JSON: the fields when the draft was opened
    updated_at INTEGER NOT NULL
  ) STRICT;

  -- Keeps a part's files while a draft lists it, even when sync deletes its record.
  CREATE TABLE draft_part (
    part_id TEXT NOT NULL,
    draft_id TEXT NOT NULL REFERENCES draft ON DELETE CASCADE,
    PRIMARY KEY (part_id, draft_id)
  ) STRICT, WITHOUT ROWID;
`;
