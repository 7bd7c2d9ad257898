import { isManager, roomOrder, type Role } from '@sro/domain';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Text, useBottomSpace, useLayout } from '@/components/ui';
import { createDesk, DeskContext } from '@/lib/board/desk';
import { gridFor } from '@/lib/board/grid';
import { useTranslation } from '@/lib/i18n';
import { hasMouse } from '@/lib/platform/desktop';
import { useEngine, useRows, useStore } from '@/lib/store';
import { sizes, space } from '@/lib/theme';
import { BoardSheets } from './board-sheets';
import { BoardSummary } from './board-summary';
import { DragLayer } from './drag';
import { GRID_INSET, RoomGrid } from './room-grid';
import { WaitingDrawer } from './waiting-drawer';
import { WaitingStrip } from './waiting-strip';

const DRAWER_WIDTH = 270;
const PAIRED_DRAWER_WIDTH = 380;

function NoRooms({ role }: { role: Role }) {
  const { t } = useTranslation();
  const settings = { label: t('board.empty.settings'), run: () => router.push('/settings/rooms') };
  return (
    <EmptyState
      icon="grid"
      title={t(role === 'owner' ? 'board.empty.owner' : 'board.empty.others')}
      message={role === 'owner' ? undefined : t('board.empty.othersHint')}
      action={isManager(role) ? settings : undefined}
    />
  );
}

function Board({ roomIds }: { roomIds: string[] }) {
  const store = useStore();
  const engine = useEngine();
  const { isCounter, width, height, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomSpace = useBottomSpace();
  const [desk] = useState(() => createDesk(store));
  useEffect(() => engine.subscribe(desk.prune), [engine, desk]);

  const seesWaiting = store.me.role !== 'sales';
  const beside = isCounter && seesWaiting;
  const area = {
    width: width - insets.left - insets.right - 2 * gutter - (beside ? DRAWER_WIDTH + space.lg : 0),
    height: height - insets.top - sizes.header - 2 * space.lg - bottomSpace,
  };
  const grid = gridFor(roomIds.length, area, isCounter && hasMouse);
  // Names go two to a line where the wider drawer leaves every room in its place.
  const narrower = { ...area, width: area.width - PAIRED_DRAWER_WIDTH + DRAWER_WIDTH };
  const isDense = grid.density === 'dense';
  const isPaired = isDense && gridFor(roomIds.length, narrower, true).columns === grid.columns;
  const margins = {
    paddingHorizontal: gutter - GRID_INSET,
    paddingTop: isCounter ? space.lg - GRID_INSET : 0,
  };
  const summary = !isCounter && (
    <Text variant="tag" color="crimson" center style={styles.summary}>
      <BoardSummary brief />
    </Text>
  );

  return (
    <DeskContext value={desk}>
      <DragLayer>
        <View style={[styles.fill, { paddingBottom: bottomSpace - (isCounter ? GRID_INSET : 0) }]}>
          <View style={[styles.rooms, margins]}>
            <RoomGrid roomIds={roomIds} {...grid} height={area.height} header={summary} />
            {beside && (
              <WaitingDrawer
                place={isPaired ? 'paired' : isDense ? 'dense' : 'drawer'}
                style={[styles.drawer, isPaired && styles.paired]}
              />
            )}
          </View>
          {seesWaiting && !isCounter && <WaitingStrip />}
        </View>
      </DragLayer>
      <BoardSheets />
    </DeskContext>
  );
}

export function RoomsView(): ReactNode {
  const { id, role } = useStore().me;
  const roomIds = useRows((rows) => roomOrder(rows.all('rooms')).map((room) => room.id));
  return roomIds.length === 0 ? <NoRooms role={role} /> : <Board key={id + role} roomIds={roomIds} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rooms: { flex: 1, flexDirection: 'row' },
  drawer: { width: DRAWER_WIDTH, margin: GRID_INSET },
  paired: { width: PAIRED_DRAWER_WIDTH },
  summary: { fontSize: 14, paddingBottom: space.sm },
});
