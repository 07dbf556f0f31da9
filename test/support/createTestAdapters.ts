import { registerCleanup } from './cleanups';
import { createNodeAdapters, type NodeAdapterOptions, type NodeAdapters } from './createNodeAdapters';

/** Creates Node adapters that are disposed of after the current test. */
export async function createTestAdapters(options?: NodeAdapterOptions): Promise<NodeAdapters> {
  const adapters = await createNodeAdapters(options);
  registerCleanup(adapters.dispose);
  return adapters;
}
