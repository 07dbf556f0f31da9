/** The stand-in AI provider that `npm run dev` starts. It listens on every interface, so that a phone can reach it. */
import {
  createCompletion,
  createErrorResponse,
  readInput,
  startFakeAiEndpoint,
  type AiRequest,
  type AiResponse,
} from '../../test/fakes/startFakeAiEndpoint';
import { createReply } from './createReply';

const PORT = 8100;
const MODEL = 'stand-in';
const KEY = 'sheaf-dev-key';

function getDefaultResponse(request: AiRequest): AiResponse {
  if (request.headers.authorization !== `Bearer ${KEY}`) return createErrorResponse(401, 'Incorrect API key provided.');
  if (request.body.model !== MODEL) return createErrorResponse(404, `The model ${request.body.model} does not exist.`);
  const input = readInput(request);
  return createCompletion(input ? createReply(input) : 'OK');
}

startFakeAiEndpoint({ hostname: '0.0.0.0', port: PORT, getDefaultResponse }).then(
  () =>
    console.log(
      `AI Settings: endpoint http://localhost:${PORT}/v1, model ${MODEL}, key ${KEY} (on a phone, use this computer's address)`,
    ),
  (error: Error) => console.warn(`The stand-in AI endpoint did not start. The app runs without it.\n${error.message}`),
);
