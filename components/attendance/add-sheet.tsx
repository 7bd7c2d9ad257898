import { useState, type ReactNode } from 'react';
import { Segmented, Sheet } from '@/components/ui';
import { NO_TEAM } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { useNameForm } from './name-form';
import { useRosterForm } from './roster-form';
import { useTeamOptions } from './use-team-options';

/** What a form gives the sheet that holds it. */
export interface SheetForm {
  body: ReactNode;
  footer: ReactNode;
  dirty: boolean;
}

/** Adds name-only staff. It stays open after one name, ready for the next. */
export function AddSheet({ teamKey, onClose }: { teamKey: string | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [first] = useTeamOptions();
  const [mode, setMode] = useState<'one' | 'many'>('one');
  const teamId = teamKey === NO_TEAM ? null : teamKey;
  const forms = {
    one: useNameForm(teamKey === null ? (first?.value ?? null) : teamId),
    many: useRosterForm(teamId, onClose),
  };
  return (
    <Sheet
      title={t('attendance.add.title')}
      onClose={onClose}
      dirty={forms.one.dirty || forms.many.dirty}
      footer={forms[mode].footer}
    >
      <Segmented<typeof mode>
        value={mode}
        onChange={setMode}
        options={[
          { value: 'one', label: t('attendance.add.one') },
          { value: 'many', label: t('attendance.add.many') },
        ]}
      />
      {forms[mode].body}
    </Sheet>
  );
}
