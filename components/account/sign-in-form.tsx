import type { ReactNode } from 'react';
import { loginInput } from '@sro/domain';
import { FormField } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { UsernameField } from './credential-fields';
import { INPUTS } from './inputs';
import { SubmitButton } from './submit-button';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const request = useRequestForm(loginInput, {
    defaults: { username: '', password: '' },
    send: signIn,
    blame: { wrong_credentials: 'password' },
  });
  const { control, form, submit } = request;
  return (
    <>
      <UsernameField
        control={control}
        name="username"

        onSubmit={() => form.setFocus('password')}
      />
      <FormField
        {...INPUTS.password}
        control={control}
        name="password"
        label={t('account.password')}
        enterKeyHint="go"
        onSubmit={submit}
      />
      <SubmitButton label={t('account.signIn.title')} request={request} />
    </>
  );
}
