import { matchesName, roomOrder, type Room } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, SearchField, Tap, Text } from '@/components/ui';
import { TONE_INKS } from '@/components/ui/badge';
import { roomNamed } from '@/lib/board/typing';
import { useTranslation } from '@/lib/i18n';
import { hasMouse } from '@/lib/platform/desktop';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { STATUS_TONES } from './status';

const SEARCH_FROM = 13;

interface RoomPickerProps {
  statuses: readonly Room['status'][];
  exceptId?: string;
  onPick(room: Room): void;
}

/** The rooms that have one of the statuses, in board order. */
export function RoomPicker({ statuses, exceptId, onPick }: RoomPickerProps): ReactNode {
  const { t } = useTranslation();
  const { rows } = useStore();
  const [text, setText] = useState('');
  const rooms = useRows((held) =>
    roomOrder(held.all('rooms')).filter(({ id, status }) => id !== exceptId && statuses.includes(status)),
  );
  const pickTyped = () => {
    const named = roomNamed(rows(), text);
    const room = rooms.find(({ id }) => id === named?.id);
    if (room) onPick(room);
  };
  const shown = rooms.filter(({ label }) => matchesName(label, text));

  return (
    <>
      {(rooms.length >= SEARCH_FROM || text !== '') && (
        <SearchField
          label={t('board.picker.find')}
          value={text}
          onChangeText={setText}
          onSubmit={pickTyped}
          autoFocus={hasMouse}
        />
      )}
      {shown.length === 0 && <Notice tone="navy" text={t('board.picker.none')} />}
      <View style={styles.tiles}>
        {shown.map((room) => (
          <View key={room.id} style={styles.cell}>
            <Tap
              aria-label={`${t('board.room', { room: room.label })}, ${t(`board.status.${room.status}`)}`}
              onPress={() => onPick(room)}
              style={[styles.tile, room.status === 'empty' && styles.empty]}
            >
              <Text variant="title" numberOfLines={2} center style={room.label.length > 4 && styles.long}>
                {room.label}
              </Text>
              <Text variant="tag" color={TONE_INKS[STATUS_TONES[room.status]]} numberOfLines={1}>
                {t(`board.status.${room.status}`)}
              </Text>
            </Tap>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '25%', padding: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: 62,
    padding: space.xs,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  empty: { borderStyle: 'dashed', backgroundColor: colors.surfaceTint },
  long: { fontSize: 13, lineHeight: 16 },
});
