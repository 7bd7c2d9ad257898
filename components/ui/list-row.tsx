import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { PendingMark } from './pending-mark';
import { Tap } from './tap';
import { Text } from './text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  left?: ReactNode;
  /** Text or badges at the end, inside the pressable area. */
  right?: ReactNode;
  /** Buttons of their own, outside the pressable area. */
  actions?: ReactNode;
  onPress?(): unknown;
  /** Shown on pressable rows without `actions`, unless false. */
  chevron?: boolean;
  danger?: boolean;
  disabled?: boolean;
  pending?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, left, right, actions, onPress, danger, disabled, pending, testID } = props;
  const content = (
    <>
      {icon && (
        <View style={[styles.disc, danger && styles.dangerDisc]}>
          <Icon name={icon} size={18} color={danger ? 'crimson' : 'navy'} />
        </View>
      )}
      {left}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'crimson' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {pending && <PendingMark />}
      {right}
      {onPress && (props.chevron ?? !actions) && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Tap onPress={() => void onPress()} disabled={disabled} style={styles.main}>
          {content}
        </Tap>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  main: {
    flex: 1,
    minHeight: 54,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    backgroundColor: colors.navyTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dangerDisc: { backgroundColor: colors.crimsonTint },
});
