import type { Unsubscribe } from '../core/sources/deviceSources';

export interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
  countListeners: () => number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
    countListeners: () => listeners.size,
  };
}
