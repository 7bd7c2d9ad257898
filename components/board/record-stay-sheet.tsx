import { compareNames, defaultRateOf, formatClock, matchesName, type RoomSession } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Fact, FormChoice, FormTimeField, SearchField } from '@/components/ui';
import { chargeText, partyText } from '@/lib/board/arithmetic';
import { missedStayForm } from '@/lib/board/forms';
import { recordStay } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useLive, useRows, useStore } from '@/lib/store';
import { RatePicker } from './rate-picker';
import { SideBySide } from './side-by-side';
import { StepSheet, type StepProps } from './step-sheet';

const NAMES_SHOWN = 8;

export function RecordStaySheet({
  session,
  onClose,
  onDone,
}: StepProps & { session: RoomSession }): ReactNode {
  const { t } = useTranslation();
  const { store, rows } = useStore();
  const [text, setText] = useState('');
  const schema = missedStayForm(rows(), session);
  const { control, handleSubmit, formState, watch, setValue } = useZodForm(schema, {
    staffProfileId: '',
    rateTableId: null,
    start: '',
    end: session.checkOutAt ? formatClock(session.checkOutAt, store.timezone) : '',
  });
  const { submit, problem } = useSheetPlan(onDone);
  const [staffProfileId, rateTableId, start, end] = watch(['staffProfileId', 'rateTableId', 'start', 'end']);

  const facts = useRows((held) => partyText(held, session.id));
  const people = useRows((held) =>
    held
      .all('staff_profiles')
      .filter(
        ({ id, archived, displayName }) =>
          id === staffProfileId || (!archived && matchesName(displayName, text)),
      )
      .sort((a, b) => compareNames(a.displayName, b.displayName))
      .map(({ id, displayName, teamId }) => ({
        value: id,
        label: displayName,
        detail: held.get('teams', teamId)?.name,
      })),
  );
  const charge = useLive((held, now) => {
    const typed = schema.safeParse({ staffProfileId, rateTableId, start, end }).data;
    const person = held.get('staff_profiles', staffProfileId);
    const rate = held.get('rate_tables', rateTableId) ?? (person && defaultRateOf(held, person));
    return typed && rate && chargeText({ ...rate, ...typed }, now);
  });
  const save = handleSubmit((missed) => submit((planner) => recordStay(planner, session.id, missed)));

  return (
    <StepSheet
      title={t('board.stay.record')}
      subtitle={facts}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SearchField label={t('board.waiting.find')} value={text} onChangeText={setText} />
      <FormChoice
        control={control}
        name="staffProfileId"
        label={t('board.stay.who')}
        options={people.filter(({ value }, index) => index < NAMES_SHOWN || value === staffProfileId)}
        hint={people.length > NAMES_SHOWN ? t('board.stay.narrow') : undefined}
      />
      <SideBySide>
        <FormTimeField control={control} name="start" label={t('board.stay.start')} onSubmit={save} />
        <FormTimeField control={control} name="end" label={t('board.stay.end')} onSubmit={save} />
      </SideBySide>
      <RatePicker value={rateTableId} onChange={(id) => setValue('rateTableId', id)} />
      <Fact label={t('board.stay.amount')} value={charge ?? '–'} strong />
    </StepSheet>
  );
}
