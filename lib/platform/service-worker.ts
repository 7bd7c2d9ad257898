/** A phone build carries its own files, and is updated by installing a new one. */
export function storeAppOnDevice(_onNewVersion: (reload: () => void) => void): void {}
