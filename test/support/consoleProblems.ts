/** The messages of console.error and console.warn. Any that remain after a test fail it. */
export const consoleProblems: string[] = [];

/** Returns and clears the messages logged so far, for a test that expects them. */
export function takeConsoleProblems(): string[] {
  return consoleProblems.splice(0);
}
