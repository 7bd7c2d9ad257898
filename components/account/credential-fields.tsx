import { MIN_PASSWORD } from '@sro/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui';
import type { Binding } from '@/components/ui/form';
import { useTranslation } from '@/lib/i18n';
import { INPUTS } from './inputs';

type Props<Values extends FieldValues, Output> = Binding<Values, Output> & { onSubmit(): void };

export function UsernameField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return <FormField {...INPUTS.username} label={t('account.username')} enterKeyHint="next" {...props} />;
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { label?: string },
): ReactNode {
  const { t } = useTranslation();
  const hint = t('account.passwordHint', { count: MIN_PASSWORD });
  return (
    <FormField
      {...INPUTS.newPassword}
      label={t('account.newPassword')}
      hint={hint}
      enterKeyHint="go"
      {...props}
    />
  );
}
