import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EntryScreen } from '@/components/account/entry-screen';
import { ServerSetting } from '@/components/account/server-setting';
import { SignInForm } from '@/components/account/sign-in-form';
import { Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EntryScreen title={t('account.signIn.title')}>
      <SignInForm />
      <Button
        variant="secondary"
        label={t('account.signIn.toSignUp')}
        onPress={() => router.navigate('/sign-up')}
      />
      <Button
        variant="quiet"
        compact
        label={t('account.signIn.forgot')}
        onPress={() => router.navigate('/reset-password')}
      />
      {Platform.OS !== 'web' && <ServerSetting />}
    </EntryScreen>
  );
}
