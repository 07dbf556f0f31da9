import type { StateCreator, StoreApi } from 'zustand';

const stores: StoreApi<unknown>[] = [];

/** Wraps zustand's `createStore`, which `create` also calls, so that `resetStores` knows every store. */
export function trackStores(createStore: (initializer: StateCreator<unknown>) => StoreApi<unknown>) {
  function createTrackedStore(initializer: StateCreator<unknown>): StoreApi<unknown> {
    const store = createStore(initializer);
    stores.push(store);
    return store;
  }
  return (initializer?: StateCreator<unknown>) => (initializer ? createTrackedStore(initializer) : createTrackedStore);
}

/** Stores are module state, which a real launch does not inherit from the previous one. */
export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
