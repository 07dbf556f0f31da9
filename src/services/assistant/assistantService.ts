import { Mutex } from 'async-mutex';

import { createAiClient } from '@/api/aiClient';
import {
  deleteAllExchanges,
  deleteDiscardedExchanges,
  insertExchange,
  insertMessage,
  selectAssistantDrafts,
  selectExchange,
} from '@/db/repositories/chatRepository';
import { chatFormSchema } from '@/forms/chatForm';
import { logError } from '@/utils/logError';

import type { Draft } from '../drafts/types';
import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { createAiSettings, type AiSettings } from './aiSettings';
import { listExchanges } from './listExchanges';
import { TEST_MESSAGES } from './prompts';
import { createRequestRunner } from './requestRunner';
import type { AssistantContext, AssistantDependencies, ExchangePage } from './types';

export interface AssistantService extends AiSettings, BackgroundService {
  /** Sends a fixed sentence with the saved settings. */
  testConnection(): Promise<void>;
  listExchanges(cursor?: number | null): Promise<ExchangePage>;
  /** Returns the draft that collects the attachments of the next message. */
  openComposerDraft(): Promise<Draft>;
  /** Returns the assistant's drafts that hold anything, sent or not. */
  listUnsavedDrafts(): Promise<Draft[]>;
  /**
   * Resolves once the message is stored; `listExchanges` then reports the request's progress.
   * With attachments in the composer's draft it asks for a proposal, and otherwise for an answer.
   */
  sendMessage(text: string): Promise<void>;
  retryExchange(id: number): Promise<void>;
  cancelRequest(): void;
  /** Resolves when no chat request is under way. */
  waitUntilIdle(): Promise<void>;
  /** Also discards the unsaved drafts. */
  clearChat(): Promise<void>;
}

export function createAssistantService(
  services: ServiceContext,
  dependencies: AssistantDependencies,
): AssistantService {
  const { readAccess, ...settings } = createAiSettings(services);
  const client = createAiClient(services.adapters.network, readAccess);
  const context: AssistantContext = { ...services, ...dependencies, client };
  const { adapters, database, drafts, events } = context;
  const runner = createRequestRunner(context);
  const stopController = new AbortController();
  // Serializes the operations that decide which draft belongs to the composer.
  const mutex = new Mutex();

  async function findComposerDraft(): Promise<Draft | null> {
    const row = (await selectAssistantDrafts(database)).find(({ exchangeId }) => exchangeId === null);
    return row ? drafts.getDraft(row.id) : null;
  }

  async function storeMessage(input: string): Promise<number | null> {
    const { text } = chatFormSchema.parse({ text: input });
    const draft = await findComposerDraft();
    const draftId = draft?.parts.length ? draft.id : null;
    if (text === '' && draftId === null) return null;
    const { system } = adapters;
    return database.runTransaction(async (sql) => {
      const id = await insertExchange(sql, draftId);
      await insertMessage(sql, id, {
        id: system.createUuid(),
        role: 'user',
        text,
        quotes: [],
        createdAt: system.getTime(),
      });
      return id;
    });
  }

  async function requestReply(exchangeId: number): Promise<void> {
    const exchange = await selectExchange(database, exchangeId);
    if (exchange?.replyText === null) runner.startRequest(exchange);
  }

  /** A discarded draft's proposal describes a document that the user chose not to keep. */
  function removeDiscardedExchanges(): void {
    mutex
      .runExclusive(async () => {
        if (await deleteDiscardedExchanges(database)) await database.runCheckpoint();
      })
      .catch((error: unknown) => logError('Removing discarded exchanges', error));
  }

  return {
    ...settings,
    cancelRequest: runner.cancelRequest,
    waitUntilIdle: runner.waitUntilIdle,
    retryExchange: requestReply,
    listExchanges: (cursor = null) => listExchanges(context, runner, cursor),
    openComposerDraft: () =>
      mutex.runExclusive(async () => (await findComposerDraft()) ?? drafts.createDraft('assistant')),

    async testConnection() {
      await client.requestCompletion(TEST_MESSAGES, stopController.signal);
    },

    async listUnsavedDrafts() {
      const rows = await selectAssistantDrafts(database);
      const allDrafts = await Promise.all(rows.map(({ id }) => drafts.getDraft(id)));
      return allDrafts.flatMap((draft) => (draft?.hasChanges ? [draft] : []));
    },

    sendMessage: (text) =>
      mutex.runExclusive(async () => {
        const exchangeId = await storeMessage(text);
        if (exchangeId !== null) await requestReply(exchangeId);
      }),

    clearChat: () =>
      mutex.runExclusive(async () => {
        runner.cancelRequest();
        // Drafts first: after a kill in between, none is left without the exchange that leads to it.
        for (const { id } of await selectAssistantDrafts(database)) await drafts.discardDraft(id);
        await deleteAllExchanges(database);
        await database.runCheckpoint();
        events.emit('chatChanged');
      }),

    start() {
      events.on('draftsChanged', removeDiscardedExchanges);
      removeDiscardedExchanges();
    },

    async stop() {
      events.off('draftsChanged', removeDiscardedExchanges);
      stopController.abort();
      await mutex.waitForUnlock();
      runner.cancelRequest();
      await runner.waitUntilIdle();
    },
  };
}
