const TICK_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let count = 0;

/** The one timer behind every running minute and amount. It runs only while something listens. */
export const ticker = {
  count: (): number => count,
  subscribe(listener: () => void): () => void {
    if (listeners.size === 0) {
      timer = setInterval(() => {
        count++;
        listeners.forEach((each) => each());
      }, TICK_MS);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  },
};
