import type { Services } from '@/services/openServices';

export const EMAIL = 'mara@example.com';

/** Turns sync on with a code from `server`, which is the real one or the fake. */
export async function signIn(
  { sync }: Services,
  server: { readCode(email: string): Promise<string> },
  email = EMAIL,
): Promise<void> {
  await sync.requestCode(email);
  await sync.signIn({ email, code: await server.readCode(email), allowsAccountChange: true });
}
