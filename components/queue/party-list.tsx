import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { intent, isManager, mayEditEntry } from '@sro/domain';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EmptyState, Notice, useBottomSpace, useLayout } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { anchorFor } from '@/lib/queue/places';
import type { Party, QueueView } from '@/lib/queue/queue-view';
import { useStore } from '@/lib/store';
import { colors, radius, shadows, space } from '@/lib/theme';
import { DragHandle } from './drag-handle';
import { GoneParties } from './gone-parties';
import { PartyCard } from './party-card';
import { usePartyDrag } from './use-party-drag';

interface PartyListProps {
  queue: QueueView;
  onEdit(id: string): void;
  onSeat(id: string): void;
}

const ADD_BUTTON_SPACE = 72;
/** While a party is carried no row is recycled, since its own row holds the gesture. */
const WHOLE_LIST = 100_000;

export function PartyList({
  queue: { waiting, gone, emptyRooms },
  onEdit,
  onSeat,
}: PartyListProps): ReactNode {
  const { t } = useTranslation();
  const { me, act } = useStore();
  const { gutter } = useLayout();
  const bottomSpace = useBottomSpace();
  const list = useRef<FlashListRef<Party>>(null);
  const line = waiting.map(({ entry }) => entry.id);
  const manages = isManager(me.role);
  const anyEmpty = emptyRooms.length > 0;

  const { held, top, verbs } = usePartyDrag(list, line, bottomSpace, (id, place) => {
    const beforeId = anchorFor(line, id, place);
    if (beforeId !== undefined) void act(intent('queue_entries', 'reorder', { id, beforeId }));
  });
  const carried = held && waiting[held.from];
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));

  const renderParty = ({ item: party, index }: { item: Party; index: number }) => (
    <View style={[styles.row, held?.from === index && styles.lifted]}>
      <PartyCard
        party={party}
        place={index}
        handle={manages && <DragHandle id={party.entry.id} verbs={verbs} />}
        onEdit={mayEditEntry(me, party.entry) ? () => onEdit(party.entry.id) : undefined}
        onSeat={manages && anyEmpty ? () => onSeat(party.entry.id) : undefined}
      />
      {held?.to === index && held.from !== index && (
        <View style={[styles.slot, index < held.from ? styles.above : styles.below]} />
      )}
    </View>
  );

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={waiting}
        keyExtractor={({ entry }) => entry.id}
        renderItem={renderParty}
        drawDistance={held ? WHOLE_LIST : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottomSpace + ADD_BUTTON_SPACE }}
        ListHeaderComponent={
          <View style={styles.head}>
            <Notice
              tone={anyEmpty ? 'green' : 'grey'}
              text={
                anyEmpty
                  ? t('queue.emptyRooms', { count: emptyRooms.length, rooms: emptyRooms.join(', ') })
                  : t('queue.noEmptyRoom')
              }
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="list" title={t('queue.empty')} message={t('queue.emptyHint')} />
        }
        ListFooterComponent={<GoneParties parties={gone} />}
      />
      {carried && (
        <Animated.View
          aria-hidden
          style={[styles.carried, { left: gutter + space.xl, right: gutter }, following]}
        >
          <PartyCard party={carried} place={held.to} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingTop: space.lg, paddingBottom: space.sm },
  row: { paddingVertical: 6 },
  lifted: { opacity: 0.35 },
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
  },
  above: { top: -2 },
  below: { bottom: -2 },
  carried: {
    position: 'absolute',
    top: 6,
    borderRadius: radius.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
});
