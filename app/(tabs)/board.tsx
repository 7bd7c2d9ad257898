import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttendanceView } from '@/components/attendance/attendance-view';
import { BoardSummary } from '@/components/board/board-summary';
import { RoomsView } from '@/components/board/rooms-view';
import { OverviewView } from '@/components/overview/overview-view';
import { Header, Screen, Segmented, useLayout } from '@/components/ui';
import { viewsFor } from '@/lib/board/views';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';

export default function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, me } = useStore();
  const { isCounter } = useLayout();
  const params = useLocalSearchParams<{ view?: string }>();
  const views = viewsFor(me.role);
  const view = views.find((allowed) => allowed === params.view) ?? 'rooms';

  const toggle = (
    <Segmented
      onDark
      label={t('board.views.label')}
      options={views.map((value) => ({ value, label: t(`board.views.${value}`) }))}
      value={view}
      onChange={(chosen) => router.setParams({ view: chosen })}
    />
  );
  // The Overview has its own summary, which can hide its amount.
  const header = isCounter ? (
    <Header title={store.name} subtitle={view !== 'overview' && <BoardSummary />} right={toggle} />
  ) : (
    <Header>{toggle}</Header>
  );

  return (
    <Screen header={header} scroll={false} width="full" bleed>
      {view === 'rooms' && <RoomsView />}
      {view === 'attendance' && <AttendanceView />}
      {view === 'overview' && <OverviewView />}
    </Screen>
  );
}
