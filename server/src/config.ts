import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  backupDir: string;
  /** How many daily backups to keep. With 0, none are made. */
  dailyBackups: number;
  setupCode: string;
  /** PostgreSQL's address. Without it the embedded database is used. */
  databaseUrl?: string;
  /** Keeps the embedded database in memory, for tests and simulations. */
  inMemory?: boolean;
  /** Addresses whose X-Forwarded-For header is believed. */
  trustProxy: string;
  logLevel: 'silent' | 'error' | 'warn' | 'info';
  /** Argon2id's memory in KiB and its number of passes. */
  passwordCost: { memoryCost: number; timeCost: number };
}

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default(resolve(import.meta.dirname, '../../dist')),
  BACKUP_DIR: z.string().optional(),
  DAILY_BACKUPS: z.coerce.number().int().min(0).optional(),
  SETUP_CODE: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((item) => proxy.safeParse(item.trim()).success),
      'must list addresses or ranges, such as 10.0.0.5,10.1.0.0/16',
    )
    .default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

function keptSetupCode(dataDir: string): string {
  const file = join(dataDir, 'setup-code');
  try {
    // Of processes that start together, the first to create the file decides.
    writeFileSync(file, `${randomBytes(10).toString('hex')}\n`, { flag: 'wx', mode: 0o600, flush: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  const code = readFileSync(file, 'utf8').trim();
  if (!code) throw new OperatorError(`${file} is empty. Delete it, and a new set-up code will be made.`);
  return code;
}

/** Reads the settings from environment variables, where an empty one counts as unset. */
export function loadConfig(env: NodeJS.ProcessEnv = process.env): Config {
  const parsed = settings.safeParse(
    Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])),
  );
  if (!parsed.success) throw new OperatorError(`A setting is wrong:\n${z.prettifyError(parsed.error)}`);
  const given = parsed.data;
  const dataDir = resolve(given.DATA_DIR);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    port: given.PORT,
    host: given.HOST,
    dataDir,
    webDir: resolve(given.WEB_DIR),
    backupDir: resolve(given.BACKUP_DIR ?? join(dataDir, 'backups')),
    dailyBackups: given.DAILY_BACKUPS ?? (given.DATABASE_URL ? 0 : 14),
    setupCode: given.SETUP_CODE ?? keptSetupCode(dataDir),
    databaseUrl: given.DATABASE_URL,
    trustProxy: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
    passwordCost: { memoryCost: 19_456, timeCost: 2 },
  };
}
