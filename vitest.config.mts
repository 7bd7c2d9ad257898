import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[]) => ({ extends: true as const, test: { name, include } });

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      project('domain', ['domain/**/*.test.ts']),
      project('server', ['server/**/*.test.ts']),
      project('app', ['{lib,components}/**/*.test.ts']),
      project('e2e', ['e2e/**/*.test.ts']),
    ],
  },
});
