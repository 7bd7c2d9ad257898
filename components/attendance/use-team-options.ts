import { compareNames } from '@sro/domain';
import type { ChoiceOption } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

/** The teams that a person can join, and last no team at all. */
export function useTeamOptions(): ChoiceOption<string | null>[] {
  const { t } = useTranslation();
  const teams = useRows((rows) =>
    rows
      .all('teams')
      .filter((team) => !team.archived)
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((a, b) => compareNames(a.label, b.label)),
  );
  return [...teams, { value: null, label: t('common.noTeam') }];
}
