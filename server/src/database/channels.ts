import pg from 'pg';

interface Subscription {
  channel: string;
  onPayload: (payload: string) => void;
  onReconnect: () => void;
}

const RESTORED = 'database_restored';

/** Tells every process that all it has cached may be stale, as a lost connection does. */
export const ANNOUNCE_RESTORE = `notify ${RESTORED}`;

export const listenSql = (channel: string): string => `listen ${pg.escapeIdentifier(channel)};`;

interface Channels {
  add(subscription: Subscription): void;
  /** Carries every subscription over to a new connection. */
  attach(client: pg.ClientBase): Promise<void>;
}

/** LISTEN subscriptions, which outlive the connections that carry them. */
export function createChannels(): Channels {
  const subscriptions: Subscription[] = [];
  return {
    add: (subscription) => void subscriptions.push(subscription),

    async attach(client) {
      client.on('notification', ({ channel, payload }) => {
        for (const each of subscriptions) {
          if (channel === RESTORED) each.onReconnect();
          else if (channel === each.channel) each.onPayload(payload ?? '');
        }
      });
      const earlier = [...subscriptions];
      await client.query([RESTORED, ...earlier.map((each) => each.channel)].map(listenSql).join(''));
      for (const each of earlier) each.onReconnect();
    },
  };
}
