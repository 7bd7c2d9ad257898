import type { ReactNode } from 'react';
import { Choice, Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { chooseLanguage, languageSetting } from '@/lib/i18n/language';
import { useObservable } from '@/lib/use-observable';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useObservable(languageSetting);
  return (
    <Screen header={<Header title={t('common.tabs.more')} />}>
      <Choice
        label="Language"
        value={language}
        onChange={chooseLanguage}
        options={[
          { value: 'en', label: 'English' },
          { value: 'ko', label: '한국어' },
        ]}
      />
    </Screen>
  );
}
