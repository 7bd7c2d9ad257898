import fs from 'node:fs';

/** Returns once a file, or a folder's list of names, is on the disk. */
export function syncPath(path: string): void {
  // Windows syncs neither folders nor files that are open only for reading.
  const windows = process.platform === 'win32';
  if (windows && fs.statSync(path).isDirectory()) return;
  const descriptor = fs.openSync(path, windows ? 'r+' : 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
