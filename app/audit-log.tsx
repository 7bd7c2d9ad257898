import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AuditList } from '@/components/audit/audit-list';
import { FilterBar } from '@/components/audit/filter-bar';
import { Header, IconButton, Screen } from '@/components/ui';
import { AUDIT_KEY, NO_FILTERS } from '@/lib/audit/use-audit-log';
import { useTranslation } from '@/lib/i18n';

export default function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const queries = useQueryClient();
  const refresh = (
    <IconButton
      icon="refresh-cw"
      color="white"
      size={20}
      label={t('audit.refresh')}
      onPress={() => queries.resetQueries({ queryKey: [AUDIT_KEY] })}
    />
  );

  return (
    <Screen bleed scroll={false} header={<Header back title={t('audit.title')} right={refresh} />}>
      <FilterBar filters={filters} onChange={setFilters} />
      <AuditList filters={filters} />
    </Screen>
  );
}
