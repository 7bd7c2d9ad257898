import { formatClock, storeFields } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Card,
  FieldFrame,
  FormField,
  FormStepper,
  ListRow,
  SearchField,
  Text,
} from '@/components/ui';
import { pillStyles } from '@/components/ui/field-frame';
import { useTranslation } from '@/lib/i18n';
import { hourLabel } from '@/lib/i18n/moments';
import { findTimeZones } from '@/lib/settings/time-zones';

export const storeSchema = z.object(storeFields);
type StoreValues = z.input<typeof storeSchema>;

export function zoneLabel(zone: string): string {
  return zone.replace(/_/g, ' ');
}

function TimeZoneField({ value, onChange }: { value: string; onChange(zone: string): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState<string | null>(null);
  const [now] = useState(Date.now);
  const matches = findTimeZones(query ?? '');
  const pick = (zone: string) => {
    onChange(zone);
    setQuery(null);
  };

  return (
    <FieldFrame
      label={t('settings.store.timezone')}
      hint={query === null ? t('settings.store.zoneClock', { time: formatClock(now, value) }) : undefined}
    >
      <View style={pillStyles.pill}>
        <Text style={styles.zone}>{zoneLabel(value)}</Text>
        <Button
          variant="quiet"
          compact
          label={t(query === null ? 'settings.store.changeZone' : 'common.cancel')}
          onPress={() => setQuery(query === null ? '' : null)}
          style={pillStyles.endButton}
        />
      </View>
      {query !== null && (
        <SearchField
          autoFocus
          label={t('settings.store.findZone')}
          value={query}
          onChangeText={setQuery}
          onSubmit={() => matches[0] && pick(matches[0])}
          hint={query.trim() && matches.length === 0 ? t('settings.store.noZone') : undefined}
        />
      )}
      {matches.length > 0 && (
        <Card list>
          {matches.map((zone) => (
            <ListRow
              key={zone}
              title={zoneLabel(zone)}
              chevron={false}
              right={<Text variant="caption">{formatClock(now, zone)}</Text>}
              onPress={() => pick(zone)}
            />
          ))}
        </Card>
      )}
    </FieldFrame>
  );
}

/** The store's name, zone and start hour, inside a `FormProvider`. */
export function StoreFields({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<StoreValues>();
  const zone = useController({ control, name: 'timezone' }).field;
  const startHour = useWatch({ control, name: 'businessDayStartHour' });
  return (
    <>
      <FormField control={control} name="name" label={t('settings.store.name')} onSubmit={onSubmit} />
      <TimeZoneField value={zone.value} onChange={zone.onChange} />
      <FormStepper
        control={control}
        name="businessDayStartHour"
        label={t('settings.store.startHour')}
        hint={t('settings.store.startHourHint', { time: hourLabel(startHour) })}
        min={0}
        max={23}
        format={hourLabel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1 },
});
