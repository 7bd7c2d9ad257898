import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[]) => ({ extends: true as const, test: { name, include } });

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // A worker runs a database and often a browser beside itself.
    maxWorkers: availableParallelism() > 4 ? 4 : 2,
    projects: [
      project('domain', ['domain/**/*.test.ts']),
      project('server', ['server/**/*.test.ts']),
      project('app', ['{lib,components}/**/*.test.ts']),
      project('e2e', ['e2e/**/*.test.ts']),
      project('scripts', ['scripts/**/*.test.ts']),
    ],
  },
});
