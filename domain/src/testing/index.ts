export * from './random-op';
export * from './world';
