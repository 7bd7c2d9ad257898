import { mayDo, type BusinessDate } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareToChat } from '@/components/chat/report-card';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { momentLabel } from '@/lib/i18n/moments';
import { closeOf } from '@/lib/settlement/day';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { CloseSheet } from './close-sheet';
import { ReopenSheet } from './reopen-sheet';
import { ShareTotal } from './share-total';

const LOOKS = {
  open: { stripe: 'crimson', tone: 'crimson', icon: undefined },
  closed: { stripe: 'navy', tone: 'navy', icon: 'lock' },
  reopened: { stripe: 'amber', tone: 'amber', icon: 'unlock' },
} as const;

/** A day's total and whether it is closed, with what the reader's role may do about that. */
export function DayCard({ date, total }: { date: BusinessDate; total: number }): ReactNode {
  const { t, i18n } = useTranslation();
  const { store, me } = useStore();
  const [sheet, setSheet] = useState<'close' | 'reopen' | null>(null);
  const close = useRows((rows) => closeOf(rows, date) ?? null);
  const closer = useRows(
    (rows) => rows.get('memberships', closeOf(rows, date)?.confirmedBy)?.displayName ?? null,
  );
  const status = !close ? 'open' : close.status === 'confirmed' ? 'closed' : 'reopened';
  const { stripe, tone, icon } = LOOKS[status];
  const closed = status === 'closed';

  return (
    <Card stripe={stripe} testID="day-card">
      <ShareTotal
        amount={total}
        right={<Badge tone={tone} icon={icon} label={t(`settlement.status.${status}`)} />}
      />
      {closed && close && closer && (
        <Text variant="caption">
          {t('settlement.close.by', {
            name: closer,
            time: momentLabel(close.confirmedAt, store.timezone, i18n.language),
          })}
        </Text>
      )}
      {close?.reopenReason && (
        <Text variant="caption">{t('settlement.reopen.because', { reason: close.reopenReason })}</Text>
      )}
      {mayDo(me.role, 'day_closes', 'confirm') && (
        <View style={styles.actions}>
          {!closed && (
            <Button icon="lock" label={t('settlement.close.open')} onPress={() => setSheet('close')} />
          )}
          {closed && <ShareToChat date={date} />}
          {closed && mayDo(me.role, 'day_closes', 'reopen') && (
            <Button
              variant="secondary"
              icon="unlock"
              label={t('settlement.reopen.open')}
              onPress={() => setSheet('reopen')}
            />
          )}
        </View>
      )}
      {sheet === 'close' && <CloseSheet date={date} onClose={() => setSheet(null)} />}
      {sheet === 'reopen' && <ReopenSheet date={date} onClose={() => setSheet(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
