import { isManager, minutesBetween } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SearchField, Tap, Text, useLayout } from '@/components/ui';
import { teamCounts, totalCounts } from '@/lib/attendance/counts';
import { fitLine } from '@/lib/attendance/fit-text';
import { nextUp, NO_TEAM, type Filter } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { useLateLive, useLateRows, useStore } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Legend } from './legend';
import type { Open } from './open';

const TEAM_LABEL = { width: 120, face: 'serif', size: 14, minSize: 14 } as const;
const WIDTH_FOR_NEXT_UP = 1240;

function NextUp({ open }: { open: Open }) {
  const { t } = useTranslation();
  const { me } = useStore();
  const next = useLateLive((rows, now) => {
    const person = nextUp(rows, me, now);
    if (!person) return null;
    return {
      id: person.id,
      name: person.displayName,
      count: minutesBetween(person.waitingSince ?? now, now),
    };
  });
  if (!next) return null;
  return (
    <Tap testID="next-up" onPress={() => open({ kind: 'person', id: next.id })} style={styles.next}>
      <Text variant="label" color="crimson">
        {t('attendance.nextUp')}
      </Text>
      <Text variant="figure" numberOfLines={1} style={styles.shrink}>
        {next.name}
      </Text>
      <Text variant="caption">{t('common.minutes', { count: next.count })}</Text>
    </Tap>
  );
}

interface ToolbarProps {
  filter: Filter;
  onSearch(query: string): void;
  asList: boolean;
  onToggleList(): void;
  /** A phone shows Tonight in place of the rails. */
  showsTonight: boolean;
  onToggleTonight(): void;
  open: Open;
}

export function Toolbar(props: ToolbarProps): ReactNode {
  const { filter, onSearch, asList, onToggleList, showsTonight, onToggleTonight, open } = props;
  const { t } = useTranslation();
  const { me } = useStore();
  const { isCounter, gutter, width } = useLayout();
  const teams = useLateRows((rows) => teamCounts(rows, me));
  const picked = teams.find((team) => (team.teamId ?? NO_TEAM) === filter.teamKey);
  const teamName = picked ? (picked.name ?? t('common.noTeam')) : t('attendance.allTeams');
  const pickTeam = {
    'aria-label': `${t('attendance.filter')}: ${teamName}`,
    onPress: () => open({ kind: 'filter' }),
  };
  const add = { label: t('attendance.add.title'), onPress: () => open({ kind: 'add' }) };

  return (
    <View style={[styles.bar, isCounter && styles.line, { paddingHorizontal: gutter }]}>
      <View style={[styles.line, isCounter ? styles.fill : styles.apart]}>
        <Legend counts={picked ?? totalCounts(teams)} />
        {width >= WIDTH_FOR_NEXT_UP && <NextUp open={open} />}
        {!isCounter && (
          <Button
            compact
            variant="quiet"
            label={showsTonight ? `‹ ${t('attendance.tags')}` : `${t('attendance.tonight.title')} ›`}
            aria-label={t(showsTonight ? 'attendance.tags' : 'attendance.tonight.title')}
            onPress={onToggleTonight}
            style={styles.switch}
          />
        )}
      </View>
      <View style={styles.line}>
        <SearchField
          label={t('attendance.search')}
          value={filter.query}
          onChangeText={onSearch}
          style={isCounter ? styles.search : styles.fill}
        />
        {teams.length > 1 &&
          (isCounter ? (
            <Button
              compact
              icon="filter"
              variant={picked ? 'primary' : 'secondary'}
              label={fitLine(teamName, TEAM_LABEL).lines.join()}
              {...pickTeam}
            />
          ) : (
            <IconButton
              icon="filter"
              size={19}
              ground={picked ? 'navy' : 'surface'}
              color={picked ? 'white' : 'navy'}
              label={teamName}
              {...pickTeam}
            />
          ))}
        {!showsTonight && (
          <IconButton
            icon={asList ? 'tag' : 'list'}
            size={20}
            ground="surface"
            label={t(asList ? 'attendance.showTags' : 'attendance.showList')}
            onPress={onToggleList}
          />
        )}
        {isManager(me.role) &&
          (isCounter ? (
            <Button compact icon="plus" {...add} />
          ) : (
            <IconButton icon="plus" ground="crimson" color="white" {...add} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between', gap: 0 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  search: { width: 210 },
  switch: { paddingHorizontal: space.xs },
  next: {
    minHeight: sizes.touch,
    maxWidth: 320,
    marginLeft: space.md,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
