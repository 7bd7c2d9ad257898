import type { ReactNode } from 'react';
import { ShiftCard } from '@/components/attendance/shift-card';
import { QuickRequests } from '@/components/requests/quick-requests';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';

export default function MyShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const person = useRows((rows) => rows.get('staff_profiles', me.staffProfileId));
  return (
    <Screen width="form" header={<Header title={t('common.tabs.myShift')} subtitle={person?.displayName} />}>
      {person && !person.archived ? (
        <>
          <ShiftCard person={person} />
          <QuickRequests />
        </>
      ) : (
        <EmptyState
          icon="tag"
          title={t('attendance.mine.noProfile')}
          message={t('attendance.mine.noProfileHint')}
        />
      )}
    </Screen>
  );
}
