import { useSyncExternalStore } from 'react';
import { Listeners } from '../../sync/listeners';

/** A value that lives outside React and is not kept on disk. */
export class Watched<Value> {
  private readonly listeners = new Listeners();

  constructor(private value: Value) {}

  readonly get = () => this.value;
  readonly subscribe = (listener: () => void) => this.listeners.add(listener);

  set(value: Value) {
    this.value = value;
    void this.listeners.tell();
  }
}

export const useWatched = <Value>({ subscribe, get }: Watched<Value>) =>
  useSyncExternalStore(subscribe, get);
