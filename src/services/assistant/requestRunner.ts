import { insertMessage } from '@/db/repositories/chatRepository';

import { ServiceError } from '../ServiceError';
import { answerQuestion } from './answerQuestion';
import { proposeRecord } from './proposeRecord';
import type { AssistantContext, ChatRequest, RequestPhase, RequestState, StoredExchange } from './types';

const IDLE_STATE: RequestState = { phase: null, error: null };

/** Runs one request at a time, in the background. */
export interface RequestRunner {
  /** Cancels any request under way. */
  startRequest(exchange: StoredExchange): void;
  cancelRequest(): void;
  getRequestState(exchangeId: number): RequestState;
  /** Also waits for cancelled requests, whose text recognition cannot be interrupted. */
  waitUntilIdle(): Promise<void>;
}

export function createRequestRunner(context: AssistantContext): RequestRunner {
  const { adapters, database, events } = context;
  const states = new Map<number, RequestState>();
  const runs = new Set<Promise<void>>();
  let activeRequest: { exchangeId: number; controller: AbortController } | null = null;

  function setState(exchangeId: number, state: RequestState): void {
    states.set(exchangeId, state);
    events.emit('chatChanged');
  }

  function finishRequest(error: unknown): void {
    if (!activeRequest) return;
    const { exchangeId, controller } = activeRequest;
    activeRequest = null;
    controller.abort();
    setState(exchangeId, { phase: null, error });
  }

  async function storeReply(request: ChatRequest): Promise<void> {
    const { id, draftId } = request.exchange;
    const reply = await (draftId ? proposeRecord(context, request, draftId) : answerQuestion(context, request));
    if (request.signal.aborted) return;
    const { system } = adapters;
    await insertMessage(database, id, {
      ...reply,
      id: system.createUuid(),
      role: 'assistant',
      createdAt: system.getTime(),
    });
  }

  const cancelRequest = () => finishRequest(new ServiceError('aiCancelled'));

  return {
    cancelRequest,
    getRequestState: (exchangeId) => states.get(exchangeId) ?? IDLE_STATE,

    startRequest(exchange) {
      cancelRequest();
      const controller = new AbortController();
      const { signal } = controller;
      activeRequest = { exchangeId: exchange.id, controller };

      // A cancelled request must not change the state of the retry that replaced it.
      function setPhase(phase: RequestPhase): void {
        if (!signal.aborted) setState(exchange.id, { phase, error: null });
      }
      function settleRun(error: unknown): void {
        runs.delete(run);
        if (!signal.aborted) finishRequest(error);
      }

      setPhase('waiting');
      const run = storeReply({ exchange, signal, setPhase }).then(() => settleRun(null), settleRun);
      runs.add(run);
    },

    async waitUntilIdle() {
      await Promise.all(runs);
    },
  };
}
