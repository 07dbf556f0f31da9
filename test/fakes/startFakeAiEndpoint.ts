import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import type { AiMessage } from '@/api/aiClient';
import type { PromptInput } from '@/services/assistant/prompts';

/** The browser preview is on another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

export type SentInput = PromptInput & { today: string; language: string };

export interface AiRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: AiMessage[] };
  /** True once the client has closed the connection without a response. */
  isAborted: boolean;
}

export interface AiResponse {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, and anything else as JSON. */
  body: unknown;
}

export interface FakeAiEndpoint {
  url: string;
  host: string;
  requests: AiRequest[];
  /** Each request takes the next response, and waits for it when it is a promise. */
  enqueueResponses(...responses: (AiResponse | Promise<AiResponse>)[]): void;
  /** Enqueues a completion for each of `contents`. */
  enqueueReplies(...contents: (string | object)[]): void;
  /** Returns the parsed input of each chat request. */
  getInputs(): SentInput[];
  close(): Promise<void>;
}

interface FakeAiEndpointOptions {
  hostname?: string;
  port?: number;
  /** Answers when no response is enqueued. */
  getDefaultResponse?(request: AiRequest): AiResponse;
}

export function createCompletion(content: string | object): AiResponse {
  const message = { role: 'assistant', content: typeof content === 'string' ? content : JSON.stringify(content) };
  return { body: { object: 'chat.completion', choices: [{ index: 0, message, finish_reason: 'stop' }] } };
}

export function createErrorResponse(status: number, message: string): AiResponse {
  return { status, body: { error: { message, type: 'invalid_request_error', param: null, code: null } } };
}

/** Returns null for the connection test, which has no instructions and no input. */
export function readInput({ body }: AiRequest): SentInput | null {
  const input = body.messages[1];
  return input ? JSON.parse(input.content) : null;
}

/** An OpenAI-compatible chat completions endpoint that records its requests. */
export async function startFakeAiEndpoint({
  hostname = '127.0.0.1',
  port = 0,
  getDefaultResponse = () => createErrorResponse(500, 'No response is enqueued.'),
}: FakeAiEndpointOptions = {}): Promise<FakeAiEndpoint> {
  const requests: AiRequest[] = [];
  const queue: (AiResponse | Promise<AiResponse>)[] = [];

  async function getResponse(incoming: IncomingMessage, outgoing: ServerResponse): Promise<AiResponse> {
    if (incoming.method === 'OPTIONS') return { status: 204, body: '' };
    const body = (await json(incoming)) as AiRequest['body'];
    const request = { path: incoming.url ?? '', headers: incoming.headers, body, isAborted: false };
    requests.push(request);
    outgoing.on('close', () => (request.isAborted = !outgoing.writableEnded));
    if (request.path !== '/v1/chat/completions') return createErrorResponse(404, `Unknown path ${request.path}.`);
    return queue.shift() ?? getDefaultResponse(request);
  }

  const server = createServer(async (incoming, outgoing) => {
    const {
      status = 200,
      headers,
      body,
    } = await getResponse(incoming, outgoing).catch((error: unknown) => createErrorResponse(400, String(error)));
    outgoing.writeHead(status, { 'Content-Type': 'application/json', ...CORS_HEADERS, ...headers });
    outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(port, hostname), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    host,
    url: `http://${host}/v1`,
    requests,
    enqueueResponses: (...responses) => void queue.push(...responses),
    enqueueReplies: (...contents) => void queue.push(...contents.map(createCompletion)),
    getInputs: () => requests.flatMap((request) => readInput(request) ?? []),
    async close() {
      if (!server.listening) return;
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
