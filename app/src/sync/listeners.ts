/** Functions to call when one kind of thing happens. */
export class Listeners<Data = void> {
  private readonly all = new Set<(data: Data) => unknown>();

  /** Returns a function that removes the listener. */
  add(listener: (data: Data) => unknown): () => void {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  }

  /** Resolves when every listener has finished. */
  async tell(data: Data): Promise<void> {
    await Promise.all([...this.all].map((listener) => listener(data)));
  }
}
