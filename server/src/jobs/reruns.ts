interface Turns {
  isWanted: boolean;
  finished?: Promise<void>;
}

/** Runs the work of each key one turn at a time. Requests during a turn share the next one. */
export class Reruns {
  private readonly running = new Map<string, Turns>();

  constructor(private readonly onError: (error: unknown) => void) {}

  request(key: string, work: () => Promise<void>) {
    const current = this.running.get(key);
    if (current) return void (current.isWanted = true);

    const turns: Turns = { isWanted: true };
    this.running.set(key, turns);
    turns.finished = (async () => {
      while (turns.isWanted) {
        turns.isWanted = false;
        await work().catch(this.onError);
      }
      this.running.delete(key);
    })();
  }

  async idle() {
    for (const { finished } of this.running.values()) await finished;
  }
}
