/** How much of a frame the waiting tasks may take. */
const SLICE_MS = 4;

const waiting = new Set<() => void>();
let isScheduled = false;

function schedule(): void {
  if (isScheduled || waiting.size === 0) return;
  isScheduled = true;
  // A frame's callbacks run before it is painted, and a timer set by one of them after.
  requestAnimationFrame(() => setTimeout(runSlice));
}

function runSlice(): void {
  const until = performance.now() + SLICE_MS;
  try {
    for (const task of waiting) {
      waiting.delete(task);
      task();
      if (performance.now() > until) break;
    }
  } finally {
    isScheduled = false;
    schedule();
  }
}

export type Subscribe = (listener: () => void) => () => void;

/** The same news, once the next frame is drawn and a few listeners a frame. News in between is told once. */
export function afterFrame(subscribe: Subscribe): Subscribe {
  return (listener) => {
    const task = (): void => listener();
    const stop = subscribe(() => {
      waiting.add(task);
      schedule();
    });
    return () => {
      stop();
      waiting.delete(task);
      isScheduled &&= waiting.size > 0;
    };
  };
}
