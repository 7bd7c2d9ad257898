import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Card, FormField, ListRow, Sheet } from '@/components/ui';
import { readServerAddress } from '@/lib/account/server-address';
import { useRequestForm } from '@/lib/account/use-request-form';
import { createApi } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';
import { INPUTS } from './inputs';
import { SubmitButton } from './submit-button';

function ServerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { serverUrl, setServerUrl } = useSession();
  const schema = z.object({
    address: z
      .string()
      .transform(readServerAddress)
      .pipe(z.string(t('account.server.invalid'))),
  });
  const request = useRequestForm(schema, {
    defaults: { address: serverUrl },
    async send({ address }) {
      await createApi({ serverUrl: address }).get('/health');
      await setServerUrl(address);
      onClose();
    },
    blame: { unreachable: 'address' },
  });

  return (
    <Sheet
      title={t('account.server.title')}
      onClose={onClose}
      dirty={request.form.formState.isDirty}
      footer={<SubmitButton label={t('common.save')} request={request} />}
    >
      <FormField
        {...INPUTS.address}
        autoFocus
        control={request.control}
        name="address"
        label={t('account.server.address')}
        hint={t('account.server.hint')}
        onSubmit={request.submit}
      />
    </Sheet>
  );
}

/** For phones; a browser talks to the server that gave it the page. */
export function ServerSetting(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  const [editing, setEditing] = useState(!serverUrl);
  return (
    <Card list>
      <ListRow
        icon="server"
        title={t('account.server.title')}
        subtitle={serverUrl || t('account.server.unset')}
        onPress={() => setEditing(true)}
      />
      {editing && <ServerSheet onClose={() => setEditing(false)} />}
    </Card>
  );
}
