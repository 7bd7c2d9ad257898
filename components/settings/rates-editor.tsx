import { formatWon, intent, type RateTable } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, EmptyState, Notice, PendingMark, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePending, useStore } from '@/lib/store';
import { useSetup } from '@/lib/settings/use-setup';
import { space } from '@/lib/theme';
import { RateExample } from './rate-example';
import { RateSheet } from './rate-sheet';

function RateCard({ rate, onEdit }: { rate: RateTable; onEdit(): void }) {
  const { t } = useTranslation();
  const { act } = useStore();
  const { store, teams, maySetRates } = useSetup();
  const pending = usePending('rate_tables', rate.id);
  const isDefault = store.rateTableId === rate.id;
  const usedBy = teams.filter((team) => team.rateTableId === rate.id).map((team) => team.name);
  const makeDefault = () => act(intent('stores', 'update', { id: store.id, rateTableId: rate.id }));

  return (
    <Card stripe={isDefault ? 'navy' : 'track'} role="group" aria-label={rate.name}>
      <View style={styles.line}>
        <Text variant="title" style={styles.name}>
          {rate.name}
        </Text>
        {pending && <PendingMark />}
        {isDefault && <Badge label={t('settings.rates.default')} />}
      </View>
      <View>
        <Text variant="strong">
          {t('settings.rates.price', { price: formatWon(rate.pricePerBlock), minutes: rate.blockMinutes })}
        </Text>
        <Text variant="caption">
          {t('settings.rates.terms', { grace: rate.graceMinutes, minimum: rate.minimumBlocks })}
        </Text>
        {usedBy.length > 0 && (
          <Text variant="caption">{t('settings.rates.usedBy', { teams: usedBy.join(', ') })}</Text>
        )}
      </View>
      <RateExample terms={rate} />
      {maySetRates && (
        <View style={[styles.line, styles.actions]}>
          {!isDefault && (
            <Button variant="quiet" compact label={t('settings.rates.makeDefault')} onPress={makeDefault} />
          )}
          <Button variant="secondary" compact icon="edit-2" label={t('common.edit')} onPress={onEdit} />
        </View>
      )}
    </Card>
  );
}

export function RatesEditor(): ReactNode {
  const { t } = useTranslation();
  const { rates, maySetRates } = useSetup();
  const [sheet, setSheet] = useState<{ rate?: RateTable }>();
  const add = maySetRates ? { label: t('settings.rates.add'), run: () => setSheet({}) } : undefined;

  return (
    <>
      {!maySetRates && <Notice tone="navy" icon="lock" text={t('settings.rates.ownerOnly')} />}
      {rates.map((rate) => (
        <RateCard key={rate.id} rate={rate} onEdit={() => setSheet({ rate })} />
      ))}
      {rates.length === 0 ? (
        <EmptyState
          icon="tag"
          title={t('settings.rates.empty')}
          message={t('settings.rates.emptyHint')}
          action={add}
        />
      ) : (
        add && <Button variant="secondary" icon="plus" label={add.label} onPress={add.run} />
      )}
      {sheet && <RateSheet rate={sheet.rate} onClose={() => setSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  actions: { justifyContent: 'flex-end', flexWrap: 'wrap' },
});
