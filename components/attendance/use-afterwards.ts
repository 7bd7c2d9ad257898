import { useEffect, useState } from 'react';

/**
 * Turns true a frame after `isDue` does. A deferred value would not do: every tick starts its render
 * again, so on a slow machine a large one waits for seconds.
 */
export function useAfterwards(isDue: boolean): boolean {
  const [hasCome, setHasCome] = useState(false);
  useEffect(() => {
    if (!isDue) return;
    const frame = requestAnimationFrame(() => setHasCome(true));
    return () => cancelAnimationFrame(frame);
  }, [isDue]);
  return isDue && hasCome;
}
