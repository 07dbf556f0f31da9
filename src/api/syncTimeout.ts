export const SYNC_TIMEOUT_MS = 30_000;

interface RequestControl {
  signal: AbortSignal;
  restartTimeout(): void;
  abort(): void;
}

/** Runs `request` with a signal that aborts with `parentSignal`, or after `SYNC_TIMEOUT_MS` without a restart. */
export async function runWithTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  request: (control: RequestControl) => Promise<Result>,
): Promise<Result> {
  if (parentSignal?.aborted) throw new Error('parentSignal was aborted before the request started.');
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, SYNC_TIMEOUT_MS);

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abort, SYNC_TIMEOUT_MS);
  }

  parentSignal?.addEventListener('abort', abort);
  try {
    return await request({ signal: controller.signal, restartTimeout, abort });
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abort);
  }
}
