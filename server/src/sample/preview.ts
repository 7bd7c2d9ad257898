// `npm run sample`: a throwaway sample store in memory, for looking at screens while working on them.
import { runCommand } from '../operator-error';
import { startTestServer } from '../testing';
import { createSampleStore } from '.';
import { createClock, TONIGHT } from './clock';
import { readSampleFlags, serveUntilStopped } from './command-line';

runCommand(async () => {
  const options = { days: 3, ...readSampleFlags() };
  const clock = createClock(TONIGHT);
  const server = await startTestServer({ now: clock.now, port: Number(process.env.PORT || 0) });
  await createSampleStore({ url: server.url, setupCode: server.config.setupCode, clock }, options);
  await serveUntilStopped(server);
  process.exit(0);
});
