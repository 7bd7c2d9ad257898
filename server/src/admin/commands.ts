import { join } from 'node:path';
import { resetOwner } from '../accounts/reset-owner';
import { backUp, backupName, type BackupServices } from '../backup/backup';
import { restore } from '../backup/restore';
import type { Services } from '../services';

/** Folders are absolute paths. */
type BackupCommand = { name: 'backup'; into?: string } | { name: 'restore'; from: string };
export type Command = BackupCommand | { name: 'reset-owner'; username: string };

export async function runBackupCommand(services: BackupServices, command: BackupCommand): Promise<string> {
  if (command.name === 'backup') {
    const folder = join(command.into ?? services.config.backupDir, backupName('manual', services.now()));
    await backUp(services, folder);
    return `Backed up to ${folder}`;
  }
  const { createdAt, replaced } = await restore(services, command.from);
  return `Restored the backup of ${createdAt}.${replaced ? `\nWhat it replaced is kept in ${replaced}` : ''}`;
}

/** Returns what to tell the person who gave the command. */
export async function runAdminCommand(services: Services, command: Command): Promise<string> {
  if (command.name !== 'reset-owner') return runBackupCommand(services, command);
  const password = await resetOwner(services, command.username);
  return `The new password is ${password}\nThe account is signed out everywhere. Sign in and choose another password.`;
}
