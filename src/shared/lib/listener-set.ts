export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  /** Returns the function that removes `listener`. */
  readonly add = (listener: (...values: Arguments) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(...values: Arguments): void {
    [...this.listeners].forEach((listener) => listener(...values));
  }
}

/** Returns one function that calls every function in `cleanups`. */
export function combineCleanups(...cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((cleanup) => cleanup());
}
