import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Exchange } from '@/services/assistant/types';
import type { Services } from '@/services/openServices';

import type { FileContent } from '../fakes/createFakePicker';
import { startFakeAiEndpoint, type AiResponse, type FakeAiEndpoint } from '../fakes/startFakeAiEndpoint';
import { registerCleanup } from './cleanups';
import { listFilesBelow } from './libraryFiles';
import { openTestLibrary, type TestLibrary } from './openTestLibrary';

export const AI_KEY = 'sk-test-4f9c2e7b';
export const AI_MODEL = 'test-model';
export const PENDING_RESPONSE = new Promise<AiResponse>(() => {});

export async function startEndpoint(): Promise<FakeAiEndpoint> {
  const endpoint = await startFakeAiEndpoint();
  registerCleanup(endpoint.close);
  return endpoint;
}

export async function configureAssistant(
  { assistant }: Services,
  endpoint: FakeAiEndpoint,
  hasConsent = true,
): Promise<void> {
  await assistant.saveConnection({ provider: 'custom', endpoint: endpoint.url, model: AI_MODEL });
  await assistant.saveKey(AI_KEY);
  await assistant.setConsent(hasConsent);
}

/** Opens a library whose assistant uses a new fake endpoint. */
export async function openAssistant({ hasConsent = true } = {}): Promise<{
  library: TestLibrary;
  endpoint: FakeAiEndpoint;
}> {
  const endpoint = await startEndpoint();
  const library = await openTestLibrary();
  await configureAssistant(library.services, endpoint, hasConsent);
  return { library, endpoint };
}

/** Oldest first. */
export async function listChat({ services }: TestLibrary): Promise<Exchange[]> {
  return (await services.assistant.listExchanges()).exchanges.reverse();
}

export async function attachFiles({ services, fakes }: TestLibrary, files: FileContent[]): Promise<string> {
  const { id } = await services.assistant.openComposerDraft();
  fakes.picker.enqueueResult(files);
  await services.drafts.pickParts(id, 'files');
  return id;
}

/** Returns the exchange once its request has ended. */
export async function sendAndWait(library: TestLibrary, text: string, files: FileContent[] = []): Promise<Exchange> {
  if (files.length > 0) await attachFiles(library, files);
  await library.services.assistant.sendMessage(text);
  await library.services.assistant.waitUntilIdle();
  return (await listChat(library)).at(-1)!;
}

/** Returns the bytes of the database and its write-ahead log, as lower-case text. */
export function readDatabaseFiles({ adapters: { files } }: TestLibrary): string {
  const names = listFilesBelow(files.libraryUri).filter((path) => !path.includes('/'));
  return names
    .map((name) => readFileSync(join(fileURLToPath(files.libraryUri), name), 'latin1'))
    .join('')
    .toLowerCase();
}
