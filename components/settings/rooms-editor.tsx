import { intent, roomOrder, type Room } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PendingMark, Section, Tap, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePending, useRows, useStore } from '@/lib/store';
import { MAX_ROOMS_AT_ONCE, readRoomLabels } from '@/lib/settings/room-labels';
import { ORDER_STEP } from '@/lib/settings/room-order';
import { colors, radius, shadows, space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { AddLine, type Finishable } from './add-line';
import { RoomSheet } from './room-sheet';

function abridge(labels: string[]): string {
  return (labels.length > 7 ? [...labels.slice(0, 3), '…', ...labels.slice(-2)] : labels).join(', ');
}

function AddRooms({ rooms, ref }: Finishable & { rooms: Room[] }) {
  const { t } = useTranslation();
  const { act, newId } = useStore();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const read = readRoomLabels(
    text,
    rooms.map((room) => room.label),
  );

  const existing =
    read.ok && read.existing.length > 0 && t('settings.rooms.existing', { labels: abridge(read.existing) });
  const preview =
    read.ok &&
    read.labels.length > 0 &&
    t('settings.rooms.preview', { count: read.labels.length, labels: abridge(read.labels) });
  const problem = read.ok
    ? !preview && existing
    : t(`settings.rooms.problems.${read.problem}`, { part: read.part.slice(0, 30), max: MAX_ROOMS_AT_ONCE });

  const add = async () => {
    setTried(Boolean(problem));
    if (!read.ok || problem) return false;
    const last = rooms.at(-1)?.sortOrder ?? 0;
    const creates = read.labels.map((label, index) =>
      intent('rooms', 'create', { id: newId(), label, sortOrder: last + (index + 1) * ORDER_STEP }),
    );
    setText('');
    const { ok } = await act(...creates);
    if (ok) showToast({ text: t('settings.rooms.added', { count: creates.length }), tone: 'success' });
    else setText(text);
    return ok;
  };

  return (
    <AddLine
      label={t('settings.rooms.field')}
      placeholder={t('settings.rooms.placeholder')}
      hint={[preview, existing].filter(Boolean).join(' · ') || t('settings.rooms.hint')}
      error={(tried && problem) || undefined}
      value={text}
      onChangeText={setText}
      onAdd={add}
      ref={ref}
    />
  );
}

function RoomTile({ room, onPress }: { room: Room; onPress(): void }) {
  const { t } = useTranslation();
  const pending = usePending('rooms', room.id);
  return (
    <Tap aria-label={t('settings.rooms.room', { label: room.label })} onPress={onPress} style={styles.tile}>
      <Text variant="title" numberOfLines={1} style={styles.label}>
        {room.label}
      </Text>
      {pending && <PendingMark />}
    </Tap>
  );
}

export function RoomsEditor({ ref }: Finishable): ReactNode {
  const { t } = useTranslation();
  const rooms = useRows((rows) => roomOrder(rows.all('rooms')));
  const [editingId, setEditingId] = useState<string>();
  const editing = rooms.find((room) => room.id === editingId);

  return (
    <>
      <AddRooms ref={ref} rooms={rooms} />
      {rooms.length === 0 ? (
        <EmptyState icon="grid" title={t('settings.rooms.empty')} message={t('settings.rooms.emptyHint')} />
      ) : (
        <Section title={t('settings.rooms.count', { count: rooms.length })}>
          <View style={styles.tiles}>
            {rooms.map((room) => (
              <RoomTile key={room.id} room={room} onPress={() => setEditingId(room.id)} />
            ))}
          </View>
          <Text variant="caption" style={styles.hint}>
            {t('settings.rooms.listHint')}
          </Text>
        </Section>
      )}
      {editing && <RoomSheet room={editing} rooms={rooms} onClose={() => setEditingId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    minWidth: 66,
    maxWidth: '100%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  label: { flexShrink: 1, paddingHorizontal: 3 },
  hint: { paddingHorizontal: space.md },
});
