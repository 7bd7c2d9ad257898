import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notice } from '@sro/domain';
import { observable } from '@/lib/observable';
import { asksUnprompted, askToNotify } from '@/lib/platform/notifications';
import type { Engine } from '@/lib/sync';

/** Where notifications come from. The server has already decided who gets each one. */
export interface PushGateway {
  register(): Promise<void>;
  /** Gives the function that ends the subscription. */
  onReceive(handler: (notice: Notice) => void): () => void;
}

/** Raises notifications from the store's own socket. */
export function localPushGateway(engine: Engine): PushGateway {
  return {
    async register() {
      if (asksUnprompted) await askToNotify();
    },
    onReceive: engine.onNotify,
  };
}

export const NOTICE_LEVELS = ['all', 'personal', 'off'] as const;
export type NoticeLevel = (typeof NOTICE_LEVELS)[number];

export const noticeLevel = observable<NoticeLevel>('all');

// One person's choice must not silence the next one to sign in at the same counter.
const keyOf = (membershipId: string): string => `sro:notify:${membershipId}`;

export async function restoreNoticeLevel(membershipId: string): Promise<void> {
  const stored = await AsyncStorage.getItem(keyOf(membershipId));
  noticeLevel.set(NOTICE_LEVELS.find((level) => level === stored) ?? 'all');
}

export async function chooseNoticeLevel(membershipId: string, level: NoticeLevel): Promise<void> {
  noticeLevel.set(level);
  await AsyncStorage.setItem(keyOf(membershipId), level);
}

export function isWanted({ cause }: Notice, level: NoticeLevel): boolean {
  return level === 'all' || (level === 'personal' && cause !== 'message');
}
