/**
 * A value for `useSyncExternalStore`. Every text and icon follows the theme and the window, and
 * this is far cheaper for them to join than the platform's own events.
 */
export function watched<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (next: Value) => {
      value = next;
      for (const listener of listeners) listener();
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
