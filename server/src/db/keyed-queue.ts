import { tooBusy } from '@icm/domain/problems/general';
import { Mutex } from 'async-mutex';

const mostWaiting = 1000;

/** Runs work that shares a key one piece at a time, by priority and then in order of arrival. */
export class KeyedQueue {
  private readonly queues = new Map<string, { mutex: Mutex; length: number }>();

  async run<Result>(key: string, work: () => Promise<Result>, priority = 0): Promise<Result> {
    const queue = this.queues.get(key) ?? { mutex: new Mutex(), length: 0 };
    if (queue.length >= mostWaiting) throw tooBusy();
    this.queues.set(key, queue);
    queue.length++;
    try {
      return await queue.mutex.runExclusive(work, priority);
    } finally {
      if (--queue.length === 0) this.queues.delete(key);
    }
  }
}
