import type { Unsubscribe } from '../../mobile/src/platform/subscription';

export interface Listeners<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}
