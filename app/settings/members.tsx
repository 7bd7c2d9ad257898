import type { ReactNode } from 'react';
import { MembersEditor } from '@/components/settings/members-editor';
import { Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header back title={t('settings.members.title')} />}>
      <MembersEditor />
    </Screen>
  );
}
