import { billOf, blockProgress, formatWon, priceFor, type Assignment } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { sumText } from '@/lib/board/arithmetic';
import { t } from '@/lib/i18n';
import { useLive } from '@/lib/store';
import { space } from '@/lib/theme';

/** What stands between the sum and the amount that counts, or else when the amount next rises. */
function remarkOn(stay: Assignment, now: number): string | null {
  const { minutes, amount, computed } = billOf(stay, now);
  if (stay.voidReason !== null) return t('board.sum.voided', { reason: stay.voidReason });
  if (stay.overrideAmount !== null) {
    const figures = { amount: formatWon(amount), computed: formatWon(computed) };
    return t('board.sum.overridden', { ...figures, reason: stay.overrideReason });
  }
  if (stay.endAt !== null) return null;
  const { minutesLeft } = blockProgress(minutes, stay);
  return t('board.sum.rises', {
    amount: formatWon(priceFor(minutes + minutesLeft, stay)),
    count: minutesLeft,
  });
}

/** How a stay's amount comes about, on the terms that it began with. */
export function StayArithmetic({ assignmentId }: { assignmentId: string }): ReactNode {
  const lines = useLive((rows, now) => {
    const stay = rows.get('assignments', assignmentId);
    return (
      stay && {
        sum: sumText(stay, now),
        struck: stay.voidReason !== null || stay.overrideAmount !== null,
        remark: remarkOn(stay, now),
        terms: t('board.sum.terms', { block: stay.blockMinutes, grace: stay.graceMinutes }),
      }
    );
  });
  if (!lines) return null;

  return (
    <View style={styles.lines} testID="stay-arithmetic">
      <Text variant="strong" color={lines.struck ? 'muted' : 'ink'} style={lines.struck && styles.struck}>
        {lines.sum}
      </Text>
      {lines.remark ? <Text color={lines.struck ? 'crimson' : 'ink'}>{lines.remark}</Text> : null}
      <Text variant="caption">{lines.terms}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs / 2 },
  struck: { textDecorationLine: 'line-through' },
});
