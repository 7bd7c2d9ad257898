import { intent, memberName, minutesBetween, type QuickRequest } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePathname } from 'expo-router';
import { Button, Card, Icon, ListRow, Section, Sheet, Tap, Text } from '@/components/ui';
import { openRequests, requestsAwaiting } from '@/lib/chat/requests';
import { requestLabel } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { useLive, useRows, useStore } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

function RequestRow({ request }: { request: QuickRequest }) {
  const { t } = useTranslation();
  const { act } = useStore();
  const name = useRows((rows) => memberName(rows, request.senderId));
  const waited = useLive((_, now) => minutesBetween(request.createdAt, now));
  const done = () => act(intent('quick_requests', 'done', { id: request.id }));
  return (
    <ListRow
      testID="request"
      title={requestLabel(t, { ...request, note: null })}
      subtitle={[request.note, name, t('common.minutes', { count: waited })].filter(Boolean).join(' · ')}
      actions={<Button compact icon="check" label={t('common.done')} onPress={done} />}
    />
  );
}

/** The open requests that the member may answer, or nothing. */
export function RequestList(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const requests = useRows((rows) => openRequests(rows, me));
  if (requests.length === 0) return null;
  return (
    <Section title={t('chat.request.open', { count: requests.length })}>
      <Card list stripe="amber">
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </Card>
    </Section>
  );
}

function Banner({ count }: { count: number }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap onPress={() => setOpen(true)} style={styles.banner}>
        <Icon name="bell" size={18} color="amberInk" />
        <Text variant="strong" color="amberInk">
          {t('chat.request.open', { count })}
        </Text>
        <Icon name="chevron-right" size={16} color="amberInk" />
      </Tap>
      {open && (
        <Sheet title={t('chat.request.title')} onClose={() => setOpen(false)}>
          <RequestList />
        </Sheet>
      )}
    </>
  );
}

function WhileAwaited() {
  const { me } = useStore();
  const count = useRows((rows) => requestsAwaiting(rows, me));
  const listed = usePathname() === '/chat';
  return count > 0 && !listed && <Banner count={count} />;
}

/** Under every header, for as long as a request waits for this member. */
export function RequestBanner(): ReactNode {
  return useSession().status === 'ready' && <WhileAwaited />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.amber,
    backgroundColor: colors.amberTint,
  },
});
