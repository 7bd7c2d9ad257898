import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text, useLayout } from '@/components/ui';
import { wordFor } from '@/lib/audit/fields';
import { NO_FILTERS, type AuditFilters } from '@/lib/audit/use-audit-log';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useRows } from '@/lib/store';
import { space } from '@/lib/theme';
import { FilterSheet } from './filter-sheet';

interface FilterBarProps {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { gutter } = useLayout();
  const [open, setOpen] = useState(false);
  const { entity, actor, period } = filters;
  const actorName = useRows((rows) => rows.get('memberships', actor)?.displayName ?? null);
  const days =
    period && [period.from, period.to].map((date) => dateLabel(date, i18n.language, 'short')).join('–');
  const summary = [entity && wordFor('entities', entity), actorName, days].filter(Boolean).join(' · ');

  function apply(next: AuditFilters) {
    onChange(next);
    setOpen(false);
  }

  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      <Button
        compact
        variant="secondary"
        icon="filter"
        label={t('audit.filter')}
        onPress={() => setOpen(true)}
      />
      <Text variant="strong" color="navy" style={styles.summary}>
        {summary}
      </Text>
      {summary !== '' && (
        <IconButton
          icon="x"
          ground="surface"
          label={t('audit.clearFilters')}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      {open && <FilterSheet filters={filters} onApply={apply} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  summary: { flex: 1 },
});
