import { createStoreInput, type Store } from '@sro/domain';
import { getCalendars } from 'expo-localization';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { StoreFields } from '@/components/settings/store-fields';
import { Button, FormField } from '@/components/ui';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { defaultTimeZone } from '@/lib/settings/time-zones';
import { EntryScreen } from './entry-screen';
import { INPUTS } from './inputs';
import { SignInForm } from './sign-in-form';
import { SignUpForm } from './sign-up-form';
import { SignedInAs } from './signed-in-as';
import { SubmitButton } from './submit-button';

const USUAL_START_HOUR = 6;

function OwnerAccount() {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(true);
  return (
    <EntryScreen title={t('account.create.title')} intro={t('account.create.accountIntro')}>
      {isNew ? <SignUpForm /> : <SignInForm />}
      <Button
        variant="quiet"
        label={t(isNew ? 'account.signUp.toSignIn' : 'account.signIn.toSignUp')}
        onPress={() => setIsNew(!isNew)}
      />
    </EntryScreen>
  );
}

function StoreDetails({ linkCode }: { linkCode: string }) {
  const { t } = useTranslation();
  const { api, selectStore } = useSession();
  // Kept, so that a second try after a failure to open the store does not make another.
  const [madeId, setMadeId] = useState<string>();
  const request = useRequestForm(createStoreInput, {
    defaults: {
      name: '',
      timezone: defaultTimeZone(getCalendars()[0]?.timeZone),
      businessDayStartHour: USUAL_START_HOUR,
      setupCode: linkCode,
    },
    async send(values) {
      const id = madeId ?? (await api.post<{ store: Store }>('/stores', values)).store.id;
      setMadeId(id);
      await selectStore(id);
      router.replace('/settings/setup');
    },
    blame: { wrong_setup_code: 'setupCode' },
  });
  const { form, control, submit } = request;
  const code = useWatch({ control, name: 'setupCode' });
  const asksCode = !linkCode || code !== linkCode || form.formState.errors.setupCode;

  return (
    <EntryScreen
      title={t('account.create.title')}
      intro={t('account.create.intro')}
      back={router.canGoBack()}
    >
      <FormProvider {...form}>
        <StoreFields onSubmit={submit} />
      </FormProvider>
      {asksCode && (
        <FormField
          {...INPUTS.verbatim}
          control={control}
          name="setupCode"
          label={t('account.create.setupCode')}
          hint={t('account.create.setupCodeHint')}
          onSubmit={submit}
        />
      )}
      <SubmitButton label={t('account.create.submit')} request={request} />
      <SignedInAs />
    </EntryScreen>
  );
}

export function CreateStore(): ReactNode {
  const { status } = useSession();
  const { code } = useLocalSearchParams();
  return status === 'signed_out' ? (
    <OwnerAccount />
  ) : (
    <StoreDetails linkCode={typeof code === 'string' ? code : ''} />
  );
}
