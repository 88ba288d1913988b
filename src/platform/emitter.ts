import type {Unsubscribe} from './common';

interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: event => listeners.forEach(listener => listener(event)),
  };
}

/** Like `createEmitter`, but keeps the latest event that had no listener for the next one. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | undefined;

  function emit(event: Event): void {
    bufferedEvent = listeners.size === 0 ? event : undefined;
    listeners.forEach(listener => listener(event));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedEvent !== undefined) {
        emit(bufferedEvent);
      }
      return () => {
        listeners.delete(listener);
      };
    },
    emit,
  };
}
