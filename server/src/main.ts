import { loadConfig } from './config';
import { runCommand } from './operator-error';
import { startServer } from './server';

runCommand(async () => {
  const config = loadConfig();
  const server = await startServer(config);
  // Ctrl+C arrives once from the terminal and again from npm.
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Store Room Operations is running at ${server.url}`);
  console.log(`Create a store: ${server.url}/create-store?code=${encodeURIComponent(config.setupCode)}`);

  await told;
  await server.close();
  process.exit(0);
});
