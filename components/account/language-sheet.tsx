import type { ReactNode } from 'react';
import { Choice, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { chooseLanguage, languageSetting, type LanguageSetting } from '@/lib/i18n/language';
import { useObservable } from '@/lib/use-observable';
import { LANGUAGE_OPTIONS } from './languages';

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const setting = useObservable(languageSetting);
  const choose = (next: LanguageSetting) => {
    void chooseLanguage(next);
    onClose();
  };
  return (
    <Sheet title={t('account.more.language')} onClose={onClose}>
      <Choice<LanguageSetting>
        hideLabel
        label={t('account.more.language')}
        options={[...LANGUAGE_OPTIONS, { value: 'device', label: t('account.more.deviceLanguage') }]}
        value={setting}
        onChange={choose}
      />
    </Sheet>
  );
}
