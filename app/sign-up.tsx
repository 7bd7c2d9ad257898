import type { ReactNode } from 'react';
import { EntryScreen } from '@/components/account/entry-screen';
import { SignUpForm } from '@/components/account/sign-up-form';
import { useTranslation } from '@/lib/i18n';

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EntryScreen back title={t('account.signUp.title')}>
      <SignUpForm />
    </EntryScreen>
  );
}
