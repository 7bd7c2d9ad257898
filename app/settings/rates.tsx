import type { ReactNode } from 'react';
import { RatesEditor } from '@/components/settings/rates-editor';
import { Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function RatesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header back title={t('settings.rates.title')} />}>
      <RatesEditor />
    </Screen>
  );
}
