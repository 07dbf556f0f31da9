import type { Network } from '@/device/Network';
import { ServiceError } from '@/services/ServiceError';

import { readCompletion } from './aiResponse';

export const AI_TIMEOUT_MS = 60_000;
/** A shorter key is a placeholder for a server that needs none, and may be an ordinary word. */
const MIN_REDACTED_KEY_LENGTH = 8;

export interface AiMessage {
  role: 'system' | 'user';
  content: string;
}

export interface AiAccess {
  endpoint: string;
  model: string;
  key: string;
  consentAt: number | null;
  /** Aborts when this consent is withdrawn. */
  consentSignal: AbortSignal;
}

export interface AiClient {
  /** Returns the text of the model's reply. Every failure is a `ServiceError`. */
  requestCompletion(messages: AiMessage[], signal: AbortSignal): Promise<string>;
}

/** The only code that contacts an AI provider. `readAccess` is called for each request. */
export function createAiClient(network: Network, readAccess: () => Promise<AiAccess>): AiClient {
  async function postMessages(access: AiAccess, messages: AiMessage[], cancelSignal: AbortSignal) {
    const { endpoint, model, key, consentSignal } = access;
    const timeoutSignal = AbortSignal.timeout(AI_TIMEOUT_MS);
    try {
      const response = await network.fetch(`${endpoint}/chat/completions`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', ...(key ? { Authorization: `Bearer ${key}` } : {}) },
        // Providers reject each other's optional parameters, so none is sent.
        body: JSON.stringify({ model, messages }),
        // Following a redirect would send the body to a host that the consent does not name.
        redirect: 'manual',
        credentials: 'omit',
        signal: AbortSignal.any([consentSignal, cancelSignal, timeoutSignal]),
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      if (consentSignal.aborted || cancelSignal.aborted) throw new ServiceError('aiCancelled');
      if (timeoutSignal.aborted) throw new ServiceError('aiTimeout');
      const code = (await network.isConnected()) ? 'aiUnreachable' : 'aiOffline';
      throw new ServiceError(code, { host: new URL(endpoint).host }, { cause });
    }
  }

  return {
    async requestCompletion(messages, signal) {
      const access = await readAccess();
      if (access.consentAt === null) throw new ServiceError('aiConsentRequired');
      if (!(await network.isConnected())) throw new ServiceError('aiOffline');
      if (access.consentSignal.aborted || signal.aborted) throw new ServiceError('aiCancelled');

      const { status, text } = await postMessages(access, messages, signal);
      const content = readCompletion(status, text);
      // Replies are stored and errors are not, so only a reply has the key redacted.
      return access.key.length < MIN_REDACTED_KEY_LENGTH ? content : content.replaceAll(access.key, '…');
    },
  };
}
