import type { QueryClient } from '@tanstack/query-core';
import type { Cursor, Frame } from '@sro/domain';
import type { Api } from '../api';
import type { OpRecord } from './records';

/** The part of async-storage that is used. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface SocketListener {
  onFrame(frame: Frame): void;
  onClose(code?: number): void;
}

/** Every call settles in bounded time, and fails with an `ApiError`. */
export interface Transport extends Pick<Api, 'get' | 'post'> {
  /** Opens the socket, and gives the function that closes it. */
  connect(cursor: Cursor, listener: SocketListener): () => void;
}

export interface Timers {
  /** The device's own clock, which may be wrong. */
  now(): number;
  /** Runs `task` once, and gives the function that cancels it. */
  after(ms: number, task: () => void): () => void;
}

export interface TabMessage {
  namespace: string;
  saved: OpRecord[];
  removed: string[];
}

/** Reaches the browser's other tabs, never the sender. */
export interface TabChannel {
  post(message: TabMessage): void;
  subscribe(listener: (message: TabMessage) => void): () => void;
}

export interface Identity {
  serverUrl: string;
  userId: string;
  storeId: string;
}

/** Sends the file of an op that has an `attachment`, and gives the fields that complete its payload. */
export type Uploader = (record: OpRecord) => Promise<Record<string, unknown>>;

export interface EngineDeps {
  identity: Identity;
  storage: KeyValueStore;
  transport: Transport;
  timers: Timers;
  queryClient: QueryClient;
  channel: TabChannel;
  newId(): string;
  /** From 0 to 1; spreads out the retries of many devices. */
  random(): number;
  upload?: Uploader;
}

export const systemTimers: Timers = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export const noOtherTabs: TabChannel = { post() {}, subscribe: () => () => {} };
