export const createSearchTables = `
  -- The order of results, with the folded title, so that a title search reads only this index.
  CREATE TABLE search_record (
    sequence INTEGER PRIMARY KEY REFERENCES record,
    created_at INTEGER NOT NULL,
    title TEXT NOT NULL
  ) STRICT;
  CREATE INDEX search_record_by_date ON search_record (created_at, sequence, title);

  -- The folded text of a title, note, filename or page. A shared part has entries in each of its records.
  -- No cascade: deleting a row without its postings and words would leave them in the file.
  CREATE TABLE search_entry (
    id INTEGER PRIMARY KEY,
    record_sequence INTEGER NOT NULL REFERENCES search_record,
    number INTEGER NOT NULL, -- 0 for the title, 1 for the note
    part_id TEXT REFERENCES part,
    page INTEGER, -- NULL for a title, note or filename
    text TEXT NOT NULL,
    UNIQUE (record_sequence, number)
  ) STRICT;
  CREATE INDEX search_entry_by_part ON search_entry (part_id, page) WHERE part_id IS NOT NULL;
  CREATE INDEX search_entry_without_page ON search_entry (record_sequence) WHERE page IS NULL;

  -- The vocabulary. A word is deleted with its last posting.
  CREATE TABLE search_word (
    id INTEGER PRIMARY KEY,
    hash INTEGER NOT NULL,
    letter_mask INTEGER NOT NULL,
    word TEXT NOT NULL
  ) STRICT;
  -- Not on the word: rebalancing an index leaves stale copies of keys in its pages, even with secure_delete.
  CREATE INDEX search_word_by_hash ON search_word (hash);

  CREATE TABLE search_posting (
    word_id INTEGER NOT NULL,
    record_sequence INTEGER NOT NULL,
    entry_number INTEGER NOT NULL,
    PRIMARY KEY (word_id, record_sequence, entry_number)
  ) STRICT, WITHOUT ROWID;

  -- The padding makes the first one or two characters of a word a trigram.
  -- The rowid holds the word's letter mask above its id, so that most words are rejected without reading their row.
  -- Each lookup seeks in every segment, and automerge = 2 keeps them few.
  CREATE VIRTUAL TABLE search_word_trigram USING fts5 (
    padded_word, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1'
  );
  INSERT INTO search_word_trigram (search_word_trigram, rank) VALUES ('secure-delete', 1), ('automerge', 2);

  CREATE TRIGGER search_word_inserted AFTER INSERT ON search_word BEGIN
    INSERT INTO search_word_trigram (rowid, padded_word) VALUES (new.letter_mask << 32 | new.id, '  ' || new.word || ' ');
  END;
  CREATE TRIGGER search_word_deleted AFTER DELETE ON search_word BEGIN
    INSERT INTO search_word_trigram (search_word_trigram, rowid, padded_word)
    VALUES ('delete', old.letter_mask << 32 | old.id, '  ' || old.word || ' ');
  END;
`;
