/** Bounds on what one message sends. Lengths are in characters. The consent text and docs/assistant.md state them. */
export const SEND_LIMITS = {
  messageLength: 2000,
  /** All excerpts of one message together, whether from attachments or from the library. */
  excerptsLength: 4000,
  attachmentCount: 5,
  categoryCount: 50,
  searchTermCount: 4,
  recordCount: 3,
  remindersPerRecord: 5,
  historyExchangeCount: 3,
  historyMessageLength: 500,
  historyAgeMs: 30 * 60_000,
} as const;
