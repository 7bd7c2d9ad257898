import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import type { Deed } from '@/lib/audit/describe';
import { useTranslation } from '@/lib/i18n';
import { momentLabel } from '@/lib/i18n/moments';
import { useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';

export function DeedCard({ deed: { title, actor, at, tappedAt, stories } }: { deed: Deed }): ReactNode {
  const { t, i18n } = useTranslation();
  const { timezone } = useStore().store;

  return (
    <Card style={styles.card} testID="deed">
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption">
          {actor} · {momentLabel(at, timezone, i18n.language, 'full')}
        </Text>
        {tappedAt && (
          <Text variant="caption" color="amberInk">
            {t('audit.tapped', { time: momentLabel(tappedAt, timezone, i18n.language) })}
          </Text>
        )}
      </View>
      {stories.map(({ id, subject, removed, changes }) => (
        <View key={id} style={styles.story}>
          <Text variant="strong">{subject}</Text>
          {removed && <Text variant="caption">{t('audit.removed')}</Text>}
          {changes.map(({ label, before, after }, index) => (
            <Text key={index} variant="caption">
              {label}: {before !== null && `${before} → `}
              <Text variant="tag" color="ink" style={styles.after}>
                {after}
              </Text>
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  story: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.surfaceTint,
  },
  after: { fontSize: 14, lineHeight: 19 },
});
