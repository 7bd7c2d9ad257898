import { businessDateOf, intent, isManager, queueOrder, type Intent, type Rows } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { HandlerPicker } from '@/components/board/handler-picker';
import { Button, DateField, FormField, FormStepper, FormTimeField, Notice, Sheet } from '@/components/ui';
import { confirm } from '@/lib/dialog';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { editsOf, inputOf, partySchema, type PartyInput } from '@/lib/queue/party-form';
import { readReservation } from '@/lib/queue/reservation';
import { refusalText, useStore } from '@/lib/store';

const lineIn = (rows: Rows): string[] => queueOrder(rows.all('queue_entries')).map(({ id }) => id);

const BLANK = { partyName: '', headcount: 2, time: '', day: null };

/** Adds a party, or with `id` edits one. */
export function PartySheet({ id, onClose }: { id?: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store, me, rows, now, newId, attempt } = useStore();
  const [{ shown, line }] = useState(() => ({
    shown: rows().get('queue_entries', id),
    line: lineIn(rows()),
  }));
  const [failure, setFailure] = useState<string | null>(null);
  const place = shown ? line.indexOf(shown.id) + 1 : line.length + 1;
  const start: PartyInput = shown
    ? inputOf(shown, place, store)
    : { ...BLANK, place, handlerMembershipId: me.role === 'sales' ? me.id : null };
  const { control, handleSubmit, setValue, formState } = useZodForm(
    partySchema(store, now, shown?.reservedAt ?? null),
    start,
  );
  const [time, day] = useWatch({ control, name: ['time', 'day'] });
  const reservedAt = readReservation(time, day, store, now());

  async function send(...intents: Intent[]) {
    const result = await attempt(...intents);
    if (result.ok) onClose();
    else setFailure(refusalText(result.refusal));
  }

  const save = handleSubmit((values) => {
    if (shown) return send(...editsOf(shown, place, values, lineIn(rows())));
    const { place: _, ...party } = values;
    return send(intent('queue_entries', 'add', { id: newId(), ...party }));
  });

  async function cancelParty() {
    const agreed = await confirm({
      title: t('queue.cancelQuestion', { name: shown?.partyName }),
      confirmLabel: t('queue.cancelParty'),
      cancelLabel: t('queue.keep'),
      danger: true,
    });
    if (agreed && id) await send(intent('queue_entries', 'cancel', { id }));
  }

  return (
    <Sheet
      title={t(shown ? 'queue.edit' : 'queue.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      testID="party-sheet"
      footer={
        <>
          {failure && <Notice tone="crimson" text={failure} />}
          <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <FormField
        control={control}
        name="partyName"
        label={t('queue.partyName')}
        autoFocus={!shown}
        onSubmit={save}
      />
      <FormStepper control={control} name="headcount" label={t('queue.headcount')} min={1} max={50} />
      <Controller
        control={control}
        name="handlerMembershipId"
        render={({ field }) => <HandlerPicker value={field.value} onChange={field.onChange} />}
      />
      <FormTimeField
        control={control}
        name="time"
        label={t('queue.reservationTime')}
        hint={t('queue.reservationHint')}
        onSubmit={save}
      />
      {reservedAt && (
        <DateField
          label={t('queue.reservationDay')}
          value={businessDateOf(reservedAt, store)}
          onChange={(picked) => setValue('day', picked, { shouldDirty: true })}
        />
      )}
      {shown && isManager(me.role) && line.length > 1 && (
        <FormStepper control={control} name="place" label={t('queue.place')} min={1} max={line.length} />
      )}
      {shown && <Button variant="secondary" icon="x" label={t('queue.cancelParty')} onPress={cancelParty} />}
    </Sheet>
  );
}
