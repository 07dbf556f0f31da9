export interface Listeners<Value> {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (value: Value) => void): () => void;
  /** Returns the number of listeners that were called. */
  emit(value: Value): number;
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].map((listener) => listener(value)).length,
  };
}
