import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUploader } from '@/lib/chat/uploader';
import { defineBackgroundTask } from '@/lib/platform/background-task';
import { newId } from '@/lib/platform/ids';
import { defaultServerUrl } from '@/lib/platform/server-address';
import { tabChannel } from '@/lib/platform/tab-channel';
import { readToken, writeToken } from '@/lib/platform/token-store';
import { systemTimers } from '@/lib/sync';
import { networkTransport } from '@/lib/sync/transport';
import { createQueryClient } from './query-client';
import { createSession } from './session';

/** The screens and the background task share this one, so a phone never runs two engines. */
export const deviceSession = createSession({
  storage: AsyncStorage,
  timers: systemTimers,
  channel: tabChannel,
  queryClient: createQueryClient(),
  transport: networkTransport,
  uploader: createUploader,
  random: Math.random,
  newId,
  defaultServerUrl,
  readToken,
  writeToken,
});

defineBackgroundTask(async () => {
  await deviceSession.start();
  return (await deviceSession.engine()?.syncNow()) ?? true;
});
