import { parseArgs } from 'node:util';
import { z } from 'zod';
import { OperatorError } from '../operator-error';
import type { RunningServer } from '../server';
import { SAMPLE_PASSWORD, type SampleOptions } from '.';

const flags = z.strictObject({
  size: z.enum(['small', 'normal', 'large']).optional(),
  days: z
    .string()
    .regex(/^\d+$/, 'must be a whole number')
    .transform(Number)
    .pipe(z.int().max(3650))
    .optional(),
  language: z.enum(['en', 'ko']).optional(),
  seed: z
    .string()
    .regex(/^\d{1,9}$/, 'must be a whole number')
    .transform(Number)
    .optional(),
});

/** Reads `--size`, `--days`, `--language` and `--seed`. */
export function readSampleFlags(): SampleOptions {
  const options = Object.fromEntries(
    Object.keys(flags.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values, positionals } = parseArgs({ options, strict: false });
  if (positionals.length > 0) {
    throw new OperatorError(
      `Unexpected "${positionals[0]}". Options look like: npm run demo -- --size small`,
    );
  }
  const parsed = flags.safeParse({ ...values });
  if (!parsed.success) throw new OperatorError(`An option is wrong:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** Prints where and how to sign in, and serves until the process is told to stop. */
export async function serveUntilStopped(server: Pick<RunningServer, 'url' | 'close'>): Promise<void> {
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`The sample store is running at ${server.url}`);
  console.log('Its people and amounts are made up, and its time zone is one where it is night.');
  console.log(`Sign in as owner, manager, lead, sales or staff, with the password ${SAMPLE_PASSWORD}`);
  await told;
  await server.close();
}
