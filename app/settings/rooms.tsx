import type { ReactNode } from 'react';
import { RoomsEditor } from '@/components/settings/rooms-editor';
import { Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function RoomsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header back title={t('settings.rooms.title')} />}>
      <RoomsEditor />
    </Screen>
  );
}
