import { FlashList } from '@shopify/flash-list';
import { isManager } from '@sro/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, IconButton, ListRow, Text, useBottomSpace, useLayout } from '@/components/ui';
import { mayClockIn } from '@/lib/attendance/duty';
import type { Rail } from '@/lib/attendance/rails';
import { countsText, leadText, stateText } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { StateGlyph } from './legend';
import type { Open } from './open';
import { useClocking } from './use-clocking';
import { useTag } from './use-tag';

const PARTS = { in_room: 'inRoom', waiting: 'waiting', off: 'off' } as const;

const PersonRow = memo(function PersonRow({ id, place, open }: { id: string; place: number; open: Open }) {
  const { t } = useTranslation();
  const { me } = useStore();
  const { facts, pending } = useTag(id);
  const clocking = useClocking();
  if (!facts) return null;

  const verb = mayClockIn(facts) ? 'clockIn' : 'clockOut';
  const notes = [
    stateText(t, facts, place),
    facts.stay?.warning && t('attendance.tag.blockEnding'),
    facts.nameOnly && t('attendance.tag.nameOnly'),
  ];
  return (
    <View style={styles.person} testID="person-row">
      <ListRow
        title={facts.name}
        subtitle={notes.filter(Boolean).join(' · ')}
        left={<StateGlyph part={PARTS[facts.state]} />}
        pending={pending}
        onPress={() => open({ kind: 'person', id })}
        actions={
          isManager(me.role) ? (
            <Button
              compact
              variant={verb === 'clockIn' ? 'primary' : 'secondary'}
              label={t(`attendance.${verb}`)}
              aria-label={t(`attendance.${verb}Name`, { name: facts.name })}
              onPress={() => clocking[verb](id)}
            />
          ) : undefined
        }
      />
      {facts.forgotten && (
        <Badge tone="amber" icon="alert-triangle" label={t('attendance.tag.forgotten')} style={styles.flag} />
      )}
    </View>
  );
});

function TeamRow({ rail, open }: { rail: Rail; open: Open }) {
  const { t } = useTranslation();
  const { me } = useStore();
  const name = rail.name ?? t('common.noTeam');
  const lead = rail.leadName && leadText(t, rail.leadName);
  return (
    <View style={styles.team}>
      <View style={styles.fill}>
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="caption">{[countsText(t, rail.counts), lead].filter(Boolean).join(' · ')}</Text>
      </View>
      {isManager(me.role) && (
        <IconButton
          icon="more-horizontal"
          ground="surface"
          label={name}
          onPress={() => open({ kind: 'team', teamKey: rail.key })}
        />
      )}
    </View>
  );
}

/** The rails' facts and actions as plain rows, which follow the system's text size. */
export function PeopleList({ rails, open }: { rails: Rail[]; open: Open }): ReactNode {
  const { gutter, isCounter } = useLayout();
  const bottomSpace = useBottomSpace();
  const items = rails.flatMap((rail) => [rail, ...rail.tags]);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => ('tags' in item ? item.key : item.id)}
      getItemType={(item) => ('tags' in item ? 'team' : 'person')}
      renderItem={({ item }) =>
        'tags' in item ? <TeamRow rail={item} open={open} /> : <PersonRow {...item} open={open} />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: isCounter ? 0 : bottomSpace }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  person: {
    marginBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
  },
  flag: { paddingBottom: space.sm },
});
