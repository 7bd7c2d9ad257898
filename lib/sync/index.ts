export type { ActResult, DiscardResult, SubmitOptions } from './commands';
export { createEngine, QUIET, type Engine, type EngineEvent, type Seat, type SyncStatus } from './engine';
export * from './ports';
export { isFlagged, laneOf, type Lane, type OpRecord } from './records';
