import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useDesk } from '@/lib/board/desk';
import type { Waiter, WaitingTeam } from '@/lib/board/waiting';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { space } from '@/lib/theme';
import { WaiterPill } from './waiter-pill';

interface WaitingListProps {
  teams: WaitingTeam[];
  place: 'strip' | 'drawer' | 'dense';
  nextId?: string;
  onTapped?(): void;
}

export function WaitingList({ teams, place, nextId, onTapped }: WaitingListProps): ReactNode {
  const { t } = useTranslation();
  const strip = place === 'strip';
  const items = teams.flatMap((team): (WaitingTeam | Waiter)[] => [team, ...team.people]);

  return (
    <FlatList
      testID="waiting-list"
      aria-label={t('board.waiting.list')}
      horizontal={strip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={30}
      windowSize={3}
      data={items}
      extraData={nextId}
      keyExtractor={({ id }) => id ?? 'no-team'}
      renderItem={({ item }) =>
        'people' in item ? (
          <Text variant="label" color="white" numberOfLines={1} style={strip ? styles.beside : styles.above}>
            {item.name ?? t('common.noTeam')}
          </Text>
        ) : (
          <WaiterPill {...item} place={place} next={item.id === nextId} onTapped={onTapped} />
        )
      }
    />
  );
}

export function NobodyWaiting({ inLine }: { inLine?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { canWrite } = useDesk();
  const allBusy = useRows((rows) => rows.held('staff_profiles', 'dutyState', 'in_room').length > 0);
  return (
    <View style={[styles.nobody, inLine && styles.inLine]}>
      <Text variant="strong" color="white" center={!inLine} style={styles.words}>
        {t(allBusy ? 'board.waiting.allBusy' : 'board.waiting.nobodyOnDuty')}
      </Text>
      {canWrite && !allBusy && (
        <Button
          compact
          variant="secondary"
          label={t('board.waiting.clockIn')}
          onPress={() => router.setParams({ view: 'attendance' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  above: { fontSize: 15, paddingVertical: 6 },
  beside: { maxWidth: 96, alignSelf: 'center', paddingLeft: space.xs, paddingRight: space.sm },
  nobody: { flexGrow: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center', gap: space.md },
  inLine: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: space.md },
  words: { flexShrink: 1 },
});
