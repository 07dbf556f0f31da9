import { runInThisContext } from 'node:vm';

/**
 * Loads a module outside Jest's sandbox, so that it loads once per process rather than once per test file,
 * and is unaffected by fake timers and React Native's polyfills. Outside Jest this is a plain `require`.
 */
export const requireHostModule = process.getBuiltinModule('node:module').createRequire(__filename);

/** Node's own globals. In a screen test, Expo has replaced `fetch` with a stub of its native one. */
export const hostGlobal: typeof globalThis = runInThisContext('globalThis');
