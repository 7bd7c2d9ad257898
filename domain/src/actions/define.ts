import { z } from 'zod';
import type { Draft } from '../draft';
import { idField, instantField, type Instant, type Role } from '../fields';
import type { Membership } from '../tables';

export interface OpContext {
  actor: Membership;
  clientId: string;
  /** When the person tapped; never later than `now`. */
  at: Instant;
  now: Instant;
}

const common = { id: idField, at: instantField.optional() };
type Schema<F extends z.ZodRawShape> = z.ZodObject<F & typeof common, z.core.$strict>;

export interface Action<F extends z.ZodRawShape = z.ZodRawShape> {
  roles: readonly Role[];
  /** The payload without its `action`. Forms reuse its fields. */
  schema: Schema<F>;
  /** Sent only with a connection, and never shown before the server has accepted it. */
  online?: boolean;
  /** Writes to the draft, or refuses. Runs on the device and on the server alike. */
  run(draft: Draft, op: z.output<Schema<F>>, context: OpContext): void;
}

export function defineAction<F extends z.ZodRawShape>({
  fields,
  ...action
}: Omit<Action<F>, 'schema'> & { fields: F }): Action<F> {
  return { ...action, schema: z.strictObject({ ...fields, ...common }) };
}
