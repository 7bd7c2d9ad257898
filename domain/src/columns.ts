import { z } from 'zod';

// The parts of stored rows' schemas. What a client may send is declared with each action.
export const id = z.guid();
export const instant = z.iso.datetime();
export const date = z.iso.date();
export const base = { id, updatedAt: instant };
