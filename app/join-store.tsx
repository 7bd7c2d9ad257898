import type { ReactNode } from 'react';
import { redeemInput, type Membership } from '@sro/domain';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { EntryScreen } from '@/components/account/entry-screen';
import { INPUTS } from '@/components/account/inputs';
import { SignedInAs } from '@/components/account/signed-in-as';
import { SubmitButton } from '@/components/account/submit-button';
import { Button, FormField, Text } from '@/components/ui';
import { TABS_BY_ROLE } from '@/lib/account/access';
import { useRequestForm } from '@/lib/account/use-request-form';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

export default function JoinStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, storeId, selectStore, refresh } = useSession();
  const request = useRequestForm(redeemInput, {
    defaults: { code: '' },
    async send(values) {
      const joined = await api.post<Membership>('/invites/redeem', values).catch((error: unknown) => {
        // An earlier try may have joined although its answer was lost; the way back then appears.
        refresh().catch(() => {});
        throw error;
      });
      await selectStore(joined.storeId);
      router.dismissTo(`/${TABS_BY_ROLE[joined.role][0]}`);
    },
    blame: { code_invalid: 'code', code_expired: 'code', already_member: 'code' },
  });

  return (
    <EntryScreen back={storeId !== null} title={t('account.join.title')} intro={t('account.join.intro')}>
      <FormField
        {...INPUTS.code}
        control={request.control}
        name="code"
        label={t('account.join.code')}
        icon="key"
        enterKeyHint="go"
        onSubmit={request.submit}
      />
      <SubmitButton label={t('account.join.submit')} request={request} />
      {Platform.OS === 'web' ? (
        <Button
          variant="secondary"
          label={t('account.join.create')}
          onPress={() => router.navigate('/create-store')}
        />
      ) : (
        <Text variant="caption" center>
          {t('account.join.createOnWeb')}
        </Text>
      )}
      <SignedInAs />
    </EntryScreen>
  );
}
