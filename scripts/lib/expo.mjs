import { availableParallelism } from 'node:os';
import { runTool } from './run.mjs';

/** Exports one platform's production bundle into a folder inside the project, with no network. */
export function exportBundle(platform, folder, { flags }) {
  const workers = String(Math.min(4, availableParallelism()));
  return runTool(
    'expo/bin/cli',
    ['export', '--platform', platform, '--output-dir', folder, '--max-workers', workers, ...flags],
    {
      env: {
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        CI: '1',
      },
    },
  );
}
