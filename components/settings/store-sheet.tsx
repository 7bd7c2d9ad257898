import type { ReactNode } from 'react';
import { intent, type Store } from '@sro/domain';
import { FormProvider } from 'react-hook-form';
import { Button, Notice, Sheet } from '@/components/ui';
import { changedFields, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { StoreFields, storeSchema } from './store-fields';

export function StoreSheet({ store, onClose }: { store: Store; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const { id, name, timezone, businessDayStartHour } = store;
  const form = useZodForm(storeSchema, { name, timezone, businessDayStartHour });
  const { isDirty, dirtyFields } = form.formState;
  const save = form.handleSubmit(async (values) => {
    if (!isDirty || (await act(intent('stores', 'update', { id, ...changedFields(values, dirtyFields) }))).ok)
      onClose();
  });

  return (
    <Sheet
      title={t('settings.store.title')}
      onClose={onClose}
      dirty={isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <StoreFields onSubmit={save} />
      </FormProvider>
      {(dirtyFields.timezone || dirtyFields.businessDayStartHour) && (
        <Notice tone="navy" text={t('settings.store.noRedating')} />
      )}
    </Sheet>
  );
}
