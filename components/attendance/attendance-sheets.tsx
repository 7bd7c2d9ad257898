import type { ReactNode } from 'react';
import { StaySheet } from '@/components/board/stay-sheet';
import { Choice, Sheet } from '@/components/ui';
import { teamCounts } from '@/lib/attendance/counts';
import { NO_TEAM, type Filter } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { AddSheet } from './add-sheet';
import type { Opened } from './open';
import { PersonSheet } from './person-sheet';
import { TeamSheet } from './team-sheet';

interface FilterProps {
  filter: Filter;
  setFilter(filter: Filter): void;
}

function FilterSheet({ filter, setFilter, onClose }: FilterProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { me } = useStore();
  const teams = useRows((rows) => teamCounts(rows, me));
  return (
    <Sheet title={t('attendance.filter')} onClose={onClose}>
      <Choice
        hideLabel
        label={t('attendance.filter')}
        value={filter.teamKey}
        options={[
          { value: null, label: t('attendance.allTeams') },
          ...teams.map((team) => ({ value: team.teamId ?? NO_TEAM, label: team.name ?? t('common.noTeam') })),
        ]}
        onChange={(teamKey) => {
          setFilter({ ...filter, teamKey });
          onClose();
        }}
      />
    </Sheet>
  );
}

interface AttendanceSheetsProps extends FilterProps {
  opened: Opened;
  setOpened(opened: Opened | null): void;
}

export function AttendanceSheets({ opened, setOpened, ...filtering }: AttendanceSheetsProps): ReactNode {
  const onClose = () => setOpened(null);
  switch (opened.kind) {
    case 'person':
      return <PersonSheet id={opened.id} date={opened.date} onClose={onClose} />;
    case 'stay':
      return <StaySheet assignmentId={opened.id} onClose={onClose} />;
    case 'team':
      return <TeamSheet teamKey={opened.teamKey} onClose={onClose} />;
    case 'add':
      return <AddSheet teamKey={filtering.filter.teamKey} onClose={onClose} />;
    case 'filter':
      return <FilterSheet {...filtering} onClose={onClose} />;
  }
}
