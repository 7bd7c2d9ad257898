import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, ListRow, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { Party } from '@/lib/queue/queue-view';
import { usePending } from '@/lib/store';
import { space } from '@/lib/theme';

function GoneParty({ party: { entry, handler, room } }: { party: Party }) {
  const { t } = useTranslation();
  const pending = usePending('queue_entries', entry.id);
  const seated = room ? t('queue.seatedIn', { room }) : t('queue.seated');
  return (
    <ListRow
      testID="gone-party"
      title={entry.partyName}
      subtitle={[t('queue.guests', { count: entry.headcount }), handler].filter(Boolean).join(' · ')}
      pending={pending}
      right={
        entry.status === 'seated' ? (
          <Badge tone="green" label={seated} />
        ) : (
          <Badge tone="grey" label={t('queue.cancelled')} />
        )
      }
    />
  );
}

export function GoneParties({ parties }: { parties: Party[] }): ReactNode {
  const { t } = useTranslation();
  if (parties.length === 0) return null;
  return (
    <View style={styles.gone}>
      <Section title={t('queue.gone')}>
        <Card list>
          {parties.map((party) => (
            <GoneParty key={party.entry.id} party={party} />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  gone: { paddingTop: space.lg },
});
