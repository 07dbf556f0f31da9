import { registerCleanup } from './cleanups';
import { hostGlobal } from './node/hostRealm';

// Jest's `process.env` is a copy, and only the real one changes the time zone of `Date`.
const { env } = hostGlobal.process;
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Moves the phone to an IANA time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
  registerCleanup(() => {
    env.TZ = initialTimeZone;
  });
}
