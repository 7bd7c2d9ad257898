import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, PendingMark, Tap, Text } from '@/components/ui';
import { cardOf } from '@/lib/board/cards';
import { useDesk } from '@/lib/board/desk';
import { chipHeightFor, METRICS, type Density } from '@/lib/board/grid';
import { useTranslation } from '@/lib/i18n';
import { rightClick, unlayered } from '@/lib/platform/desktop';
import { useLive, usePending } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';
import { PartyLine, ReadyButton, StartOffer, TargetRing, TotalLine } from './card-parts';
import { useDropTarget } from './drag';
import { STATUS_TONES } from './status';
import { StayChip } from './stay-chip';

const STRIPES = { empty: undefined, occupied: 'crimson', cleaning: 'amber' } as const;

interface RoomCardProps {
  roomId: string;
  density: Density;
  /** The least that its line is high. */
  height: number;
}

export const RoomCard = memo(function RoomCard({ roomId, density, height }: RoomCardProps): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  const target = useDropTarget(roomId);
  const card = useLive((rows, now) => cardOf(rows, roomId, now));
  const roomPending = usePending('rooms', roomId);
  const partyPending = usePending('room_sessions', card?.sessionId);
  if (!card) return null;

  const { label, status, party, chips } = card;
  const chipHeight = chipHeightFor(density, height, chips.length);
  const dense = density === 'dense';
  const packed = dense && party !== null && status === 'occupied';
  const statusText = t(`board.status.${status}`);
  const badge = <Badge label={statusText} tone={STATUS_TONES[status]} />;
  const tap = () => desk.tapRoom(roomId);
  const openRoom = () => desk.sheet.set({ kind: 'room', roomId });

  // The whole card takes a tap. Its heading is the button for a keyboard or a screen reader, which leaves the chips their own.
  return (
    <Tap
      ref={target}
      testID={`room-${label}`}
      role="group"
      accessible={false}
      tabIndex={-1}
      onPress={tap}
      style={styles.target}
    >
      <Card
        stripe={STRIPES[status]}
        style={[styles.card, styles[density], status === 'empty' && styles.slot]}
      >
        <Tap
          aria-label={`${t('board.room', { room: label })}, ${statusText}`}
          onPress={tap}
          onLongPress={openRoom}
          {...rightClick(openRoom)}
          {...unlayered}
          style={styles.head}
        >
          <Text
            variant="display"
            numberOfLines={1}
            style={[styles.number, dense && styles.denseNumber, label.length > 3 && styles.longNumber]}
          >
            {label}
          </Text>
          {(roomPending || partyPending) && <PendingMark />}
          <View style={styles.gap} />
          {packed ? <PartyLine party={party} /> : badge}
        </Tap>
        {party && !packed && <PartyLine party={party} />}
        {chips.length > 0 && (
          <View style={{ gap: METRICS[density].chipGap }}>
            {chips.map((chip) => (
              <StayChip key={chip.id} roomId={roomId} chip={chip} density={density} height={chipHeight} />
            ))}
          </View>
        )}
        {party ? (
          <TotalLine card={card} lead={packed ? badge : undefined} />
        ) : (
          status !== 'empty' && <View style={styles.gap} />
        )}
        {desk.canWrite && status === 'cleaning' && <ReadyButton card={card} />}
        {desk.canWrite && status === 'empty' && <StartOffer roomId={roomId} />}
      </Card>
      {status === 'occupied' && <TargetRing />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1, borderRadius: radius.card },
  card: { flexGrow: 1, gap: space.xs },
  touch: { paddingTop: 6, paddingBottom: 10, paddingLeft: sizes.stripe + 6, paddingRight: space.sm },
  roomy: { paddingTop: 6, paddingBottom: space.md, paddingLeft: sizes.stripe + space.md, paddingRight: 14 },
  dense: {
    gap: 2,
    paddingTop: 3,
    paddingBottom: 5,
    paddingLeft: sizes.stripe + space.sm,
    paddingRight: space.md,
  },
  slot: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.slot,
    backgroundColor: colors.surfaceTint,
    boxShadow: 'none',
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  number: { maxWidth: '50%', flexShrink: 0, paddingRight: 3, fontSize: 26 },
  denseNumber: { fontSize: 21, lineHeight: 26 },
  longNumber: { fontSize: 16 },
  gap: { flexGrow: 1 },
});
