import {
  formatClock,
  intent,
  line,
  MAX_NOTE_LETTERS,
  type QuickRequest,
  type RequestType,
} from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OneLineSheet } from '@/components/chat/one-line-sheet';
import { Badge, Button, Card, ListRow, Section } from '@/components/ui';
import { byAge } from '@/lib/chat/requests';
import { requestLabel } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { usePending, useRows, useStore, useSyncStatus } from '@/lib/store';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';

const MOST_SHOWN = 5;
const DOUBLE_TAP_MS = 2000;
const noteField = line(MAX_NOTE_LETTERS);

function SentRequest({ request }: { request: QuickRequest }) {
  const { t } = useTranslation();
  const { store } = useStore();
  const pending = usePending('quick_requests', request.id);
  const badge =
    request.status === 'done' ? (
      <Badge tone="green" icon="check" label={t('common.done')} />
    ) : (
      <Badge label={t('chat.request.waiting')} />
    );
  return (
    <ListRow
      testID="request"
      title={requestLabel(t, request)}
      subtitle={formatClock(request.createdAt, store.timezone)}
      pending={pending}
      right={!pending && badge}
    />
  );
}

/** The buttons of My Shift, and what became of the latest requests. */
export function QuickRequests(): ReactNode {
  const { t } = useTranslation();
  const { me, act, newId, now } = useStore();
  const { online } = useSyncStatus();
  const [asking, setAsking] = useState(false);
  const sent = useRows((rows) =>
    rows.held('quick_requests', 'senderId', me.id).sort(byAge).reverse().slice(0, MOST_SHOWN),
  );
  const request = (type: RequestType, note?: string) =>
    intent('quick_requests', 'create', { id: newId(), type, note });
  const close = () => setAsking(false);

  // On a small phone the list below the buttons is out of sight.
  function acknowledge() {
    close();
    showToast({ text: t(online ? 'chat.request.sent' : 'common.pending') });
  }

  function send(type: RequestType) {
    const [last] = sent;
    const repeated =
      last?.type === type && last.status === 'open' && now() - Date.parse(last.createdAt) < DOUBLE_TAP_MS;
    if (!repeated) void act(request(type)).then(({ ok }) => ok && acknowledge());
  }

  return (
    <Section title={t('chat.request.title')}>
      <View style={styles.buttons}>
        <Button
          icon="package"
          label={t('chat.request.types.supplies')}
          onPress={() => send('supplies')}
          style={styles.button}
        />
        <Button
          icon="bell"
          label={t('chat.request.types.call')}
          onPress={() => send('call')}
          style={styles.button}
        />
      </View>
      <Button
        variant="secondary"
        icon="edit-3"
        label={t('chat.request.types.other')}
        onPress={() => setAsking(true)}
      />
      {sent.length > 0 && (
        <Card list>
          {sent.map((each) => (
            <SentRequest key={each.id} request={each} />
          ))}
        </Card>
      )}
      {asking && (
        <OneLineSheet
          title={t('chat.request.types.other')}
          label={t('chat.request.note')}
          field={noteField}
          submitLabel={t('chat.message.send')}
          intentOf={(note) => request('other', note)}
          onSent={acknowledge}
          onClose={close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.md },
});
