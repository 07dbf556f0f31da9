export const REMINDER_TYPES = ['expiry', 'renewal', 'payment'] as const;
export const REMINDER_REPEATS = ['none', 'monthly', 'yearly'] as const;
export const REMINDER_OFFSET_DAYS = [0, 1, 7, 30] as const;

/** Dates are calendar dates, `YYYY-MM-DD`, without a time zone. */
export interface Reminder {
  id: string;
  type: (typeof REMINDER_TYPES)[number];
  /** The first due date, from which every repeat is counted. */
  dueDate: string;
  offsetDays: (typeof REMINDER_OFFSET_DAYS)[number];
  repeat: (typeof REMINDER_REPEATS)[number];
  label: string | null;
  done: boolean;
  /** The latest completed occurrence of a repeating reminder. */
  completedThrough: string | null;
}

/** A reminder on one of its due dates. */
export interface Occurrence {
  recordId: string;
  reminder: Reminder;
  date: string;
}
