import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { colors, radius, sizes, space } from '@/lib/theme';

export interface TileAction {
  icon: IconName;
  label: string;
  run(): unknown;
  danger?: boolean;
}

/** A sheet's lesser actions, two to a line. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {actions
        .filter((action) => action !== false)
        .map(({ icon, label, run, danger }) => (
          <Tap key={label} aria-label={label} onPress={() => run()} style={styles.tile}>
            <Icon name={icon} size={18} color={danger ? 'crimson' : 'navy'} />
            <Text variant="strong" color={danger ? 'crimson' : 'navy'} style={styles.label}>
              {label}
            </Text>
          </Tap>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flex: 1, fontSize: 15, lineHeight: 19 },
});
