/** Sets of listeners by key, with no empty set left behind. */
export class Channels<Listener> {
  private readonly listeners = new Map<string, Set<Listener>>();

  add(key: string, listener: Listener): void {
    this.listeners.set(
      key,
      (this.listeners.get(key) ?? new Set<Listener>()).add(listener),
    );
  }

  remove(key: string, listener: Listener): void {
    const set = this.listeners.get(key);
    set?.delete(listener);
    if (set?.size === 0) this.listeners.delete(key);
  }

  count(key: string): number {
    return this.listeners.get(key)?.size ?? 0;
  }

  of(key: string): Iterable<Listener> {
    return this.listeners.get(key) ?? [];
  }
}
