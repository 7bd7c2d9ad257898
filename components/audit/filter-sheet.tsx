import { businessDateOf, compareNames, matchesName, periodProblem, ROLES } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, DateField, SearchField, Sheet, Toggle } from '@/components/ui';
import { wordFor } from '@/lib/audit/fields';
import type { AuditFilters } from '@/lib/audit/use-audit-log';
import { useTranslation } from '@/lib/i18n';
import { audit } from '@/lib/i18n/locales/en/audit';
import { useRows, useStore } from '@/lib/store';

interface FilterSheetProps {
  filters: AuditFilters;
  onApply(filters: AuditFilters): void;
  onClose(): void;
}

const MOST_MEMBERS = 8;

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store, now } = useStore();
  const [draft, setDraft] = useState(filters);
  const [search, setSearch] = useState('');
  const members = useRows((rows) =>
    rows
      .all('memberships')
      .sort(
        (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || compareNames(a.displayName, b.displayName),
      ),
  );
  const found = members.filter((member) => matchesName(member.displayName, search)).slice(0, MOST_MEMBERS);
  const offered = members.filter((member) => member.id === draft.actor || found.includes(member));
  const { period } = draft;
  const backwards = period !== null && periodProblem(period) === 'backwards';
  const change = (part: Partial<AuditFilters>) => setDraft({ ...draft, ...part });

  function limitDays(limited: boolean) {
    const today = businessDateOf(now(), store);
    change({ period: limited ? { from: today, to: today } : null });
  }

  return (
    <Sheet
      title={t('audit.filter')}
      onClose={onClose}
      footer={<Button label={t('audit.apply')} disabled={backwards} onPress={() => onApply(draft)} />}
    >
      <Toggle label={t('audit.byDate')} value={period !== null} onChange={limitDays} />
      {period && (
        <>
          <DateField
            label={t('settlement.period.from')}
            value={period.from}
            onChange={(from) => change({ period: { ...period, from } })}
          />
          <DateField
            label={t('settlement.period.to')}
            value={period.to}
            error={backwards ? t('settlement.period.backwards') : undefined}
            onChange={(to) => change({ period: { ...period, to } })}
          />
        </>
      )}
      <Choice
        label={t('audit.what')}
        value={draft.entity}
        onChange={(entity) => change({ entity })}
        options={[
          { value: null, label: t('audit.anything') },
          ...Object.keys(audit.entities).map((value) => ({ value, label: wordFor('entities', value) })),
        ]}
      />
      <Choice
        label={t('audit.who')}
        value={draft.actor}
        onChange={(actor) => change({ actor })}
        options={[
          { value: null, label: t('audit.anyone') },
          ...offered.map(({ id, displayName, role }) => ({
            value: id,
            label: displayName,
            detail: t(`common.roles.${role}`),
          })),
        ]}
      />
      {members.length > MOST_MEMBERS && (
        <SearchField label={t('audit.findMember')} value={search} onChangeText={setSearch} />
      )}
    </Sheet>
  );
}
