import type { ReactNode } from 'react';
import { registerInput } from '@sro/domain';
import { FormField } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { NewPasswordField, UsernameField } from './credential-fields';
import { SubmitButton } from './submit-button';

export function SignUpForm(): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useSession();
  const request = useRequestForm(registerInput, {
    defaults: { displayName: '', username: '', password: '' },
    send: signUp,
    blame: { username_taken: 'username' },
  });
  const { control, form, submit } = request;
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmit={() => form.setFocus('username')}
      />
      <UsernameField
        control={control}
        name="username"

        onSubmit={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('account.password')}

        onSubmit={submit}
      />
      <SubmitButton label={t('account.signUp.submit')} request={request} />
    </>
  );
}
