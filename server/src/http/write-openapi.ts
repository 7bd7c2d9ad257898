import { writeFile } from 'node:fs/promises';
import { runCommand } from '../operator-error';
import { ok, startTestServer } from '../testing';

runCommand(async () => {
  const server = await startTestServer();
  const document = await ok(server.client().get('/openapi.json'));
  await writeFile(
    new URL('../../../docs/openapi.json', import.meta.url),
    `${JSON.stringify(document, null, 2)}\n`,
  );
  await server.close();
});
