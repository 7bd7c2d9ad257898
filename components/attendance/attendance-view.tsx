import { isManager } from '@sro/domain';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, useBottomSpace, useLayout } from '@/components/ui';
import { EVERYONE, railsOf, type Filter } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { AttendanceSheets } from './attendance-sheets';
import type { Open, Opened } from './open';
import { PeopleList } from './people-list';
import { RailsView, SHADOW_ROOM } from './rails-view';
import { TonightPanel } from './tonight-panel';
import { Toolbar } from './toolbar';
import { useCalm } from './use-calm';

interface PeopleProps {
  filter: Filter;
  setFilter(filter: Filter): void;
  asList: boolean;
  open: Open;
}

const People = memo(function People({ filter, setFilter, asList, open }: PeopleProps) {
  const { t } = useTranslation();
  const { me } = useStore();
  const rails = useCalm((rows, now) => railsOf(rows, me, now, filter));
  const isFiltered = filter.query.trim() !== '' || filter.teamKey !== null;

  if (rails.length === 0 && isFiltered) {
    const action = { label: t('attendance.empty.showAll'), run: () => setFilter(EVERYONE) };
    return <EmptyState icon="search" title={t('attendance.empty.noMatch')} action={action} />;
  }
  if (isManager(me.role) && !isFiltered && rails.every((rail) => rail.tags.length === 0)) {
    const action = { label: t('attendance.empty.add'), run: () => open({ kind: 'add' }) };
    return (
      <EmptyState
        icon="tag"
        title={t('attendance.empty.title')}
        message={t('attendance.empty.hint')}
        action={action}
      />
    );
  }
  if (rails.length === 0) {
    return (
      <EmptyState
        icon="users"
        title={t('attendance.empty.noTeam')}
        message={t('attendance.empty.noTeamHint')}
      />
    );
  }
  return asList ? <PeopleList rails={rails} open={open} /> : <RailsView rails={rails} open={open} />;
});

/** The attendance board. It fills the space under a header, edge to edge. */
export function AttendanceView(): ReactNode {
  const { isCounter, gutter, width } = useLayout();
  const bottomSpace = useBottomSpace();
  const [filter, setFilter] = useState(EVERYONE);
  const shownFilter = useDeferredValue(filter);
  const [asList, setAsList] = useState(false);
  const [wantsTonight, setWantsTonight] = useState(false);
  const [opened, setOpened] = useState<Opened | null>(null);
  const showsTonight = wantsTonight && !isCounter;
  const tonightSize = isCounter
    ? { width: Math.min(500, Math.max(340, Math.round(width * 0.31))), marginRight: gutter }
    : { flex: 1, marginHorizontal: gutter };

  return (
    <View style={[styles.fill, isCounter && styles.counter]}>
      <Toolbar
        filter={filter}
        onSearch={(query) => setFilter({ ...filter, query })}
        asList={asList}
        onToggleList={() => setAsList(!asList)}
        showsTonight={showsTonight}
        onToggleTonight={() => setWantsTonight(!wantsTonight)}
        open={setOpened}
      />
      <View
        style={[styles.panes, (isCounter || showsTonight) && { paddingBottom: bottomSpace - SHADOW_ROOM }]}
      >
        {!showsTonight && (
          <View style={styles.fill}>
            <People filter={shownFilter} setFilter={setFilter} asList={asList} open={setOpened} />
          </View>
        )}
        {(isCounter || showsTonight) && (
          <View style={[styles.tonight, tonightSize]}>
            <TonightPanel filter={shownFilter} open={setOpened} />
          </View>
        )}
      </View>
      {opened && (
        <AttendanceSheets opened={opened} setOpened={setOpened} filter={filter} setFilter={setFilter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: { paddingTop: space.sm },
  panes: { flex: 1, flexDirection: 'row' },
  tonight: { paddingVertical: SHADOW_ROOM },
});
