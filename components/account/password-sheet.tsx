import type { ReactNode } from 'react';
import { changePasswordInput } from '@sro/domain';
import { FormField, Sheet } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { showToast } from '@/lib/toast';
import { NewPasswordField } from './credential-fields';
import { INPUTS } from './inputs';
import { SubmitButton } from './submit-button';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const request = useRequestForm(changePasswordInput, {
    defaults: { current: '', next: '' },
    async send(values) {
      await api.post('/auth/password', values);
      showToast({ text: t('account.more.passwordChanged'), tone: 'success' });
      onClose();
    },
    blame: { wrong_password: 'current' },
  });
  const { form, control, submit } = request;

  return (
    <Sheet
      title={t('account.more.changePassword')}
      subtitle={t('account.more.passwordNote')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<SubmitButton label={t('common.save')} request={request} />}
    >
      <FormField
        {...INPUTS.password}
        autoFocus
        control={control}
        name="current"
        label={t('account.more.currentPassword')}
        enterKeyHint="next"
        onSubmit={() => form.setFocus('next')}
      />
      <NewPasswordField control={control} name="next" onSubmit={submit} />
    </Sheet>
  );
}
