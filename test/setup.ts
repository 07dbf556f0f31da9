import { format, types } from 'node:util';

import { runCleanups } from './support/cleanups';
import { consoleProblems } from './support/consoleProblems';

// Errors from Node's own modules and from addons belong to another realm than Jest's sandbox.
Object.defineProperty(Error, Symbol.hasInstance, {
  value(this: unknown, value: unknown): boolean {
    return (this === Error && types.isNativeError(value)) || Function.prototype[Symbol.hasInstance].call(this, value);
  },
});

for (const level of ['error', 'warn'] as const) {
  console[level] = (...args: unknown[]) => void consoleProblems.push(format(...args));
}

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
  const messages = consoleProblems.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error or console.warn:\n${messages.join('\n')}`);
});
