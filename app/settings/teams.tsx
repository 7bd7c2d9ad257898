import type { ReactNode } from 'react';
import { TeamsEditor } from '@/components/settings/teams-editor';
import { Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header back title={t('settings.teams.title')} />}>
      <TeamsEditor />
    </Screen>
  );
}
