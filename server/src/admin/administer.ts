import { existsSync } from 'node:fs';
import type { Config } from '../config';
import { connectDatabase } from '../database';
import { embeddedFolder } from '../database/embedded';
import { connectToHolder } from '../database/embedded/folder-lock';
import { migrate } from '../database/migrate';
import { OperatorError } from '../operator-error';
import { createServices } from '../services';
import { runAdminCommand, runBackupCommand, type Command } from './commands';
import { relayCommand } from './relay';

/** Carries out a command, whether or not the server is running. */
export async function administer(config: Config, command: Command): Promise<string> {
  if (!config.databaseUrl) {
    const server = await connectToHolder(config.dataDir);
    if (server) return relayCommand(server, command);
    if (command.name !== 'restore' && !existsSync(embeddedFolder(config.dataDir))) {
      throw new OperatorError(
        `There is no database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
      );
    }
  }
  const database = await connectDatabase(config);
  try {
    // A backup leaves the schema as it is, so that one taken before an upgrade suits the old release.
    if (command.name !== 'reset-owner')
      return await runBackupCommand({ config, database, now: Date.now }, command);
    await migrate(database.db);
    return await runAdminCommand(await createServices(config, database, Date.now), command);
  } finally {
    await database.close();
  }
}
