export const reminders = {};

export const remindersErrors = {};
