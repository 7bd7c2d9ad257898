import { businessDateOf, formatWon, intent, type AbsentDevices, type BusinessDate } from '@sro/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button, Fact, Notice, Sheet } from '@/components/ui';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { momentLabel } from '@/lib/i18n/moments';
import { closeDraft } from '@/lib/settlement/close-draft';
import { refusalText, useLive, useStore, useSyncStatus } from '@/lib/store';
import { showToast } from '@/lib/toast';
import { Breakdown } from './breakdown';
import { StayList } from './stay-list';

const DEVICE_CHECK_MS = 5000;

function AbsentDevicesNotice() {
  const { t, i18n } = useTranslation();
  const { api, store, rows } = useStore();
  const { data, isError } = useQuery({
    queryKey: ['absent-devices'],
    queryFn: () => api.get<AbsentDevices>('/reports/absent-devices'),
    refetchInterval: DEVICE_CHECK_MS,
    gcTime: 0,
  });
  if (isError) return <Notice icon="wifi-off" text={t('settlement.close.devicesUnknown')} />;
  if (!data?.devices.length) return null;
  const devices = data.devices.map(({ membershipId, lastSeenAt }) =>
    t('settlement.close.device', {
      name: rows().get('memberships', membershipId)?.displayName,
      time: momentLabel(lastSeenAt, store.timezone, i18n.language),
    }),
  );
  return <Notice icon="wifi-off" text={t('settlement.close.devices', { devices: devices.join(', ') })} />;
}

/** The draft report: what blocks the close, what it will do, and the figures that it locks. */
export function CloseSheet({ date, onClose }: { date: BusinessDate; onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const { store, now, newId, attempt } = useStore();
  const { online, pending } = useSyncStatus();
  const { totals, digest, running, idleRooms, clockedIn } = useLive((rows, at) => closeDraft(rows, date, at));
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const day = dateLabel(date, i18n.language);

  // The digest is that of the total in the question, so a change made while it is up is refused.
  async function lock() {
    const agreed = await confirm({
      title: t('settlement.close.question', { date: day, total: formatWon(totals.total) }),
      message: t(
        date === businessDateOf(now(), store) ? 'settlement.close.lockToday' : 'settlement.close.lock',
      ),
      confirmLabel: t('settlement.close.confirm'),
    });
    if (!agreed) return;
    setBusy(true);
    const result = await attempt(
      intent('day_closes', 'confirm', { id: newId(), businessDate: date, digest }),
    );
    setBusy(false);
    if (!result.ok) return setFailure(refusalText(result.refusal));
    showToast({ tone: 'success', text: t('settlement.close.done', { date: day }) });
    onClose();
  }

  return (
    <Sheet
      title={t('settlement.close.title')}
      subtitle={dateLabel(date, i18n.language, 'full')}
      onClose={onClose}
      testID="close-sheet"
      footer={
        <>
          {failure && <Notice tone="crimson" text={failure} />}
          <Fact strong label={t('settlement.total')} value={formatWon(totals.total)} />
          <Button
            label={t('common.confirm')}
            disabled={running.length > 0 || !online}
            busy={busy}
            onPress={lock}
          />
        </>
      }
    >
      {!online && <Notice tone="crimson" text={t('settlement.close.offline')} />}
      {pending > 0 && <Notice icon="clock" text={t('settlement.close.unsent', { count: pending })} />}
      {running.length > 0 && (
        <Notice tone="crimson" text={t('settlement.close.blocked', { count: running.length })} />
      )}
      <StayList lines={running} />
      {online && <AbsentDevicesNotice />}
      {idleRooms.length > 0 && (
        <Notice text={t('settlement.close.idleRooms', { rooms: idleRooms.join(', ') })} />
      )}
      {clockedIn.length > 0 && (
        <Notice tone="navy" text={t('settlement.close.clockedIn', { names: clockedIn.join(', ') })} />
      )}
      <Breakdown date={date} totals={totals} />
    </Sheet>
  );
}
