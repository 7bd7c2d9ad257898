import type { ReactNode } from 'react';
import { formatWon, idField, intent, nameField, type Team } from '@sro/domain';
import { z } from 'zod';
import { FormChoice, FormField, Sheet } from '@/components/ui';
import { changedFields, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { freeName } from '@/lib/settings/free-name';
import { useSetup } from '@/lib/settings/use-setup';
import { EditFooter } from './edit-footer';

export function TeamSheet({ team, onClose }: { team: Team; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const { teams, members, rates, maySetRates } = useSetup();
  const { id, name, leadMembershipId, rateTableId } = team;
  const others = teams.filter((other) => other.id !== id).map((other) => other.name);
  const schema = z.object({
    name: freeName(nameField, others),
    leadMembershipId: idField.nullable(),
    rateTableId: idField.nullable(),
  });
  const form = useZodForm(schema, { name, leadMembershipId, rateTableId });
  const { isDirty, dirtyFields } = form.formState;

  const save = form.handleSubmit(async (values) => {
    if (!isDirty || (await act(intent('teams', 'update', { id, ...changedFields(values, dirtyFields) }))).ok)
      onClose();
  });
  const archive = {
    title: t('settings.teams.archiveTitle', { name }),
    message: t('settings.teams.archiveMessage'),
    run: async () => (await act(intent('teams', 'archive', { id }))).ok && onClose(),
  };

  const leads = members
    .filter((member) => member.id === leadMembershipId || !['staff', 'sales'].includes(member.role))
    .map((member) => ({
      value: member.id,
      label: member.displayName,
      detail: t(`common.roles.${member.role}`),
    }));
  const rateOptions = [
    { value: null, label: t('settings.teams.storeRate') },
    ...rates.map((rate) => ({ value: rate.id, label: rate.name, detail: formatWon(rate.pricePerBlock) })),
  ];

  return (
    <Sheet
      title={name}
      onClose={onClose}
      dirty={isDirty}
      footer={<EditFooter onSave={save} archive={archive} />}
    >
      <FormField control={form.control} name="name" label={t('settings.teams.name')} onSubmit={save} />
      <FormChoice
        control={form.control}
        name="leadMembershipId"
        label={t('settings.teams.lead')}
        hint={t('settings.teams.leadHint')}
        options={[{ value: null, label: t('settings.teams.noLead') }, ...leads]}
      />
      <FormChoice
        control={form.control}
        name="rateTableId"
        label={t('settings.teams.rate')}
        hint={maySetRates ? undefined : t('settings.rates.ownerOnly')}
        options={rateOptions.map((option) => ({ ...option, disabled: !maySetRates }))}
      />
    </Sheet>
  );
}
