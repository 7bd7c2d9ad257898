import { router } from 'expo-router';
import { Fragment, memo, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { Button, Text, useLayout } from '@/components/ui';
import { useDesk } from '@/lib/board/desk';
import { countOf, firstWaiting, type WaitingTeam } from '@/lib/board/waiting';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { space } from '@/lib/theme';
import { WaiterPill, type WaiterPlace } from './waiter-pill';

/** No name takes less than this of the list's length. */
const LEAST_LENGTH: Record<WaiterPlace, number> = { strip: 60, drawer: 52, dense: 36, paired: 18 };

interface WaitingListProps {
  teams: WaitingTeam[];
  place: WaiterPlace;
  nextId?: string;
  onTapped?(): void;
}

/** Draws a window's worth of names, and as many again whenever their end is scrolled near. */
export function WaitingList({ teams, place, nextId, onTapped }: WaitingListProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const [windows, setWindows] = useState(1);
  const strip = place === 'strip';
  const drawn = firstWaiting(teams, windows * Math.ceil((strip ? width : height) / LEAST_LENGTH[place]));

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const [axis, side] = strip ? (['x', 'width'] as const) : (['y', 'height'] as const);
    const isNearEnd = contentSize[side] - contentOffset[axis] < 2 * layoutMeasurement[side];
    if (isNearEnd && countOf(drawn) < countOf(teams)) setWindows(windows + 1);
  };

  return (
    <ScrollView
      testID="waiting-list"
      aria-label={t('board.waiting.list')}
      horizontal={strip}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={onScroll}
      contentContainerStyle={place === 'paired' && styles.pairs}
    >
      {drawn.map(({ id, name, people }) => (
        <Fragment key={id ?? 'no-team'}>
          <TeamName name={name} strip={strip} />
          {people.map((person) => (
            <WaiterPill
              key={person.id}
              {...person}
              place={place}
              next={person.id === nextId}
              onTapped={onTapped}
            />
          ))}
        </Fragment>
      ))}
    </ScrollView>
  );
}

const TeamName = memo(function TeamName({ name, strip }: { name: string | null; strip: boolean }) {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="white" numberOfLines={1} style={strip ? styles.beside : styles.above}>
      {name ?? t('common.noTeam')}
    </Text>
  );
});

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
  pairs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  above: { width: '100%', fontSize: 15, paddingVertical: 6 },
  beside: { maxWidth: 96, alignSelf: 'center', paddingLeft: space.xs, paddingRight: space.sm },
  nobody: { flexGrow: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center', gap: space.md },
  inLine: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: space.md },
  words: { flexShrink: 1 },
});
