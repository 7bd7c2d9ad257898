import type { ReactNode } from 'react';
import { resetPasswordInput } from '@sro/domain';
import { NewPasswordField, UsernameField } from '@/components/account/credential-fields';
import { EntryScreen } from '@/components/account/entry-screen';
import { INPUTS } from '@/components/account/inputs';
import { SubmitButton } from '@/components/account/submit-button';
import { FormField } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

export default function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { resetPassword } = useSession();
  const request = useRequestForm(resetPasswordInput, {
    defaults: { username: '', code: '', password: '' },
    send: resetPassword,
    blame: { code_invalid: 'code', code_expired: 'code' },
  });
  const { form, control, submit } = request;

  return (
    <EntryScreen back title={t('account.reset.title')} intro={t('account.reset.intro')}>
      <UsernameField
        control={control}
        name="username"

        onSubmit={() => form.setFocus('code')}
      />
      <FormField
        {...INPUTS.code}
        control={control}
        name="code"
        label={t('account.reset.code')}
        enterKeyHint="next"
        onSubmit={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"

        onSubmit={submit}
      />
      <SubmitButton label={t('account.reset.submit')} request={request} />
    </EntryScreen>
  );
}
