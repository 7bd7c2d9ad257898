import { hash, timingSafeEqual } from 'node:crypto';

export const digest = (secret: string): string => hash('sha256', secret);

export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));
