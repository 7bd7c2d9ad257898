import { v5 } from 'uuid';

const NAMESPACE = '5f0c7c1e-7a53-4b0e-9d0a-3d6f2b8e41c7';

/** An id that the device and the server both arrive at from the same parts. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('\n'), NAMESPACE);
}

/** Derived ids are UUIDs of version 5, and random ones of version 4. */
export function isDerivedId(id: string): boolean {
  return id[14] === '5';
}
