import pg from 'pg';

interface Subscription {
  channel: string;
  onPayload: (payload: string) => void;
  onReconnect: () => void;
}

export const listenSql = (channel: string): string => `listen ${pg.escapeIdentifier(channel)};`;

/** LISTEN subscriptions, which outlive the connections that carry them. */
export function createChannels() {
  const subscriptions: Subscription[] = [];
  return {
    add: (subscription: Subscription): void => void subscriptions.push(subscription),

    async attach(client: pg.ClientBase): Promise<void> {
      client.on('notification', ({ channel, payload }) => {
        for (const each of subscriptions) if (each.channel === channel) each.onPayload(payload ?? '');
      });
      const earlier = [...subscriptions];
      await client.query(earlier.map((each) => listenSql(each.channel)).join(''));
      for (const each of earlier) each.onReconnect();
    },
  };
}
