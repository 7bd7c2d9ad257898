import type { ReactNode } from 'react';
import { ACTIONS, formatWon, intent, type RateTable } from '@sro/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FieldFrame, FormField, Notice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { freeName } from '@/lib/settings/free-name';
import { useSetup } from '@/lib/settings/use-setup';
import { space } from '@/lib/theme';
import { typedWhole, typedWon } from '@/lib/typed-fields';
import { EditFooter } from './edit-footer';
import { RateExample } from './rate-example';

const rules = ACTIONS.rate_tables.create.schema.shape;
const termsSchema = z.object({
  blockMinutes: typedWhole(rules.blockMinutes),
  pricePerBlock: typedWon(rules.pricePerBlock),
  graceMinutes: typedWhole(rules.graceMinutes),
  minimumBlocks: typedWhole(rules.minimumBlocks),
});

/** Adds a rate or, given one, makes its next version. */
export function RateSheet({ rate, onClose }: { rate?: RateTable; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { act, newId } = useStore();
  const { rates } = useSetup();
  const others = rates.filter((other) => other.id !== rate?.id).map((other) => other.name);
  const { control, formState, handleSubmit } = useZodForm(
    termsSchema.extend({ name: freeName(rules.name, others) }),
    {
      name: rate?.name ?? (rates.length === 0 ? t('settings.rates.firstName') : ''),
      blockMinutes: String(rate?.blockMinutes ?? 30),
      pricePerBlock: rate ? formatWon(rate.pricePerBlock) : '',
      graceMinutes: String(rate?.graceMinutes ?? 5),
      minimumBlocks: String(rate?.minimumBlocks ?? 1),
    },
  );
  const { isDirty } = formState;
  const terms = termsSchema.safeParse(useWatch({ control })).data;

  const save = handleSubmit(async (values) => {
    const change = rate
      ? intent('rate_tables', 'revise', { ...values, id: rate.id, newId: newId() })
      : intent('rate_tables', 'create', { ...values, id: newId() });
    if ((rate && !isDirty) || (await act(change)).ok) onClose();
  });
  const archive = rate && {
    title: t('settings.rates.archiveTitle', { name: rate.name }),
    message: t(others.length === 0 ? 'settings.rates.archiveLastMessage' : 'settings.rates.archiveMessage'),
    run: async () => (await act(intent('rate_tables', 'archive', { id: rate.id }))).ok && onClose(),
  };
  const half = { control, inputMode: 'numeric', onSubmit: save, style: styles.half } as const;

  return (
    <Sheet
      title={t(rate ? 'settings.rates.edit' : 'settings.rates.add')}
      onClose={onClose}
      dirty={isDirty}
      footer={<EditFooter onSave={save} archive={archive} />}
    >
      <FormField control={control} name="name" label={t('settings.rates.name')} onSubmit={save} />
      <View style={styles.pair}>
        <FormField {...half} name="blockMinutes" label={t('settings.rates.blockMinutes')} />
        <FormField {...half} name="pricePerBlock" label={t('settings.rates.pricePerBlock')} placeholder="₩" />
      </View>
      <View style={styles.pair}>
        <FormField
          {...half}
          name="graceMinutes"
          label={t('settings.rates.graceMinutes')}
          hint={t('settings.rates.graceHint')}
        />
        <FormField
          {...half}
          name="minimumBlocks"
          label={t('settings.rates.minimumBlocks')}
          hint={t('settings.rates.minimumHint')}
        />
      </View>
      {terms && (
        <FieldFrame label={t('settings.rates.example')}>
          <RateExample terms={terms} />
        </FieldFrame>
      )}
      {rate && <Notice tone="grey" text={t('settings.rates.noRepricing')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
