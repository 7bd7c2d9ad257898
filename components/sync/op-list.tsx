import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@sro/domain';
import { Button, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { describeOp } from '@/lib/review/describe';
import { tapTime } from '@/lib/review/items';
import { useStore } from '@/lib/store';
import type { OpRecord } from '@/lib/sync';
import { colors, space } from '@/lib/theme';

const FIRST_SHOWN = 6;

/** Ops by the time of their tap, the first few until all are asked for. */
export function OpList({ title, ops }: { title?: string; ops: OpRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  const [whole, setWhole] = useState(false);
  if (ops.length === 0) return null;
  const shown = whole ? ops : ops.slice(0, FIRST_SHOWN);

  return (
    <View style={styles.list}>
      {title && <Text variant="tag">{title}</Text>}
      {shown.map((op) => (
        <View key={op.clientId} style={styles.line}>
          <Text color="muted">{formatClock(tapTime(op), timezone)}</Text>
          <Text numberOfLines={3} style={styles.what}>
            {describeOp(op)}
          </Text>
        </View>
      ))}
      {shown.length < ops.length && (
        <Button
          compact
          variant="quiet"
          label={t('sync.showAll', { count: ops.length })}
          onPress={() => setWhole(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.track },
  line: { flexDirection: 'row', gap: space.sm },
  what: { flex: 1 },
  more: { alignSelf: 'flex-start' },
});
