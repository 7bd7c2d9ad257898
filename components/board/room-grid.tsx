import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { peopleIn } from '@/lib/board/cards';
import { inLines, lineHeightFor, METRICS, type Grid } from '@/lib/board/grid';
import { useRows } from '@/lib/store';
import { space } from '@/lib/theme';
import { useDropArea } from './drag';
import { RoomCard } from './room-card';

/** Keeps a card's ring and shadow inside the list, which clips them. */
export const GRID_INSET = space.sm;

interface RoomGridProps extends Grid {
  roomIds: string[];
  /** The height that the cards may fill. */
  height: number;
  header?: ReactNode;
}

export const RoomGrid = memo(function RoomGrid(props: RoomGridProps): ReactNode {
  const { roomIds, density, columns, height, header } = props;
  const area = useDropArea();
  const lines = useMemo(() => inLines(roomIds, columns), [roomIds, columns]);
  const minHeight = useRows((rows) =>
    lineHeightFor(density, lines.length, height, (line) =>
      Math.max(...(lines[line] ?? []).map((id) => peopleIn(rows, id))),
    ),
  );
  const { gap } = METRICS[density];

  return (
    <View ref={area} collapsable={false} style={styles.fill}>
      <FlatList
        testID="room-grid"
        data={lines}
        keyExtractor={(_, index) => String(index)}
        initialNumToRender={Math.ceil(height / (minHeight + gap))}
        windowSize={density === 'touch' ? 3 : 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header ? <>{header}</> : null}
        renderItem={({ item, index }) => (
          <View style={[styles.line, { gap }, index > 0 && { marginTop: gap }]}>
            {Array.from({ length: columns }, (_, column) => (
              <View key={item[column] ?? column} style={[styles.cell, { minHeight }]}>
                {item[column] && <RoomCard roomId={item[column]} density={density} height={minHeight} />}
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: GRID_INSET },
  // With a transform, a browser moves a line without painting it again when a line above it grows.
  line: { flexDirection: 'row', transform: [{ translateX: 0 }] },
  cell: { flex: 1, flexDirection: 'row' },
});
