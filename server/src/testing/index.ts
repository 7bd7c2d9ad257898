export * from './client';
export * from './test-server';
export * from './server-process';
export * from './set-up-store';
