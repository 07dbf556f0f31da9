export const createAssistantTables = `
  -- A user message and its reply.
  CREATE TABLE chat_exchange (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    -- The draft with the attachments, and after Save the record. NULL for a question.
    draft_id TEXT UNIQUE
  ) STRICT;

  CREATE TABLE chat_message (
    id TEXT PRIMARY KEY,
    exchange_id INTEGER NOT NULL REFERENCES chat_exchange ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    quotes TEXT NOT NULL, -- JSON
    created_at INTEGER NOT NULL,
    UNIQUE (exchange_id, role)
  ) STRICT;

  -- The records and parts that an exchange used, directly or through earlier exchanges.
  -- source_id has no foreign key, because an attachment has no part row until it is saved.
  CREATE TABLE chat_source (
    exchange_id INTEGER NOT NULL REFERENCES chat_exchange ON DELETE CASCADE,
    source_id TEXT NOT NULL,
    PRIMARY KEY (exchange_id, source_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX chat_source_by_source ON chat_source (source_id);

  CREATE TRIGGER chat_record_deleted AFTER DELETE ON record BEGIN
    DELETE FROM chat_exchange WHERE draft_id = old.id;
    DELETE FROM chat_exchange WHERE id IN (SELECT exchange_id FROM chat_source WHERE source_id = old.id);
  END;
  CREATE TRIGGER chat_part_deleted AFTER DELETE ON part BEGIN
    DELETE FROM chat_exchange WHERE id IN (SELECT exchange_id FROM chat_source WHERE source_id = old.id);
  END;
`;
