import { useEffect, useState } from 'react';

/**
 * The items in the order that they had until `delay` ago. Reading order should follow
 * the drawing, but a browser cancels the glide of an element that is moved in the page, so it follows after.
 */
export function useSettledOrder<T extends { key: string | null }>(items: T[], delay: number): T[] {
  const order = items.map((item) => item.key).join();
  const [settled, setSettled] = useState(order);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(order), delay);
    return () => clearTimeout(timer);
  }, [order, delay]);

  const ranks = new Map<string | null, number>(settled.split(',').map((key, rank) => [key, rank]));
  if (items.some((item) => !ranks.has(item.key))) {
    // Newcomers, as on a scroll, must be in their place at once for the Tab key.
    setSettled(order);
    return items;
  }
  return [...items].sort((a, b) => (ranks.get(a.key) ?? 0) - (ranks.get(b.key) ?? 0));
}
