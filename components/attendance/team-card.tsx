import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Tap, Text } from '@/components/ui';
import { textWidth } from '@/lib/attendance/fit-text';
import type { Box, RailCard, RailLayout } from '@/lib/attendance/rail-geometry';
import type { Rail } from '@/lib/attendance/rails';
import { countsText, leadText } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, space, typography } from '@/lib/theme';
import type { Open } from './open';
import { TeamRing } from './team-ring';

const RAIL_THICKNESS = 7;
const WORDS_HEIGHT = 48;
/** A team's name takes the first of these that it fits in, and otherwise two small lines. */
const TITLES = ['title', 'heading'] as const;
const MENU_HEIGHT = 24;
/** On a deep card the ring stays near the first rails. */
const TALLEST_HEAD = 420;

const at = ({ x, y, width, height }: Box) =>
  ({ position: 'absolute', left: x, top: y, width, height }) as const;

/** The white card and the rails that a team's tags hang from. */
export const TeamCard = memo(function TeamCard({
  card,
  layout,
}: {
  card: RailCard;
  layout: RailLayout;
}): ReactNode {
  const { rails } = card;
  return (
    <>
      <Card style={at(card)} />
      {Array.from({ length: card.rows }, (_, row) => {
        const y = rails.y + row * layout.rowPitch + layout.shape.railY - RAIL_THICKNESS / 2;
        return <View key={row} style={[styles.rail, at({ ...rails, y, height: RAIL_THICKNESS })]} />;
      })}
    </>
  );
});

interface TeamHeadProps extends Omit<Rail, 'tags' | 'key'> {
  teamKey: string;
  card: RailCard;
  /** Null for those who may only watch. */
  open: Open | null;
}

export const TeamHead = memo(function TeamHead(props: TeamHeadProps): ReactNode {
  const { teamKey, leadName, counts, card, open } = props;
  const { t } = useTranslation();
  const { head } = card;
  const isBeside = card.rails.x > head.x + head.width / 2;
  const name = props.name ?? t('common.noTeam');
  // On a shallow card the ring takes the lead's line.
  const showsLead = props.name !== null && (!isBeside || head.height >= 120);
  const room = isBeside ? head.width - space.md : head.width - 120;
  const variant = TITLES.find((each) => textWidth(name, typography[each].fontSize, 'serif') <= room);
  const lines = variant || (isBeside && head.height < 140) ? 1 : 2;
  const words = (showsLead ? WORDS_HEIGHT + space.xs : 28) + (lines - 1) * space.md;
  const ringSize = isBeside ? Math.min(head.width - 22, head.height - words) : head.height;

  const menu = <Icon name="more-horizontal" color="muted" />;
  const content = (
    <>
      {open && isBeside && head.height >= words + ringSize + MENU_HEIGHT && menu}
      <TeamRing counts={counts} size={ringSize} />
      <View style={isBeside ? styles.wordsAbove : styles.wordsAfter}>
        <Text variant={variant ?? 'label'} center={isBeside} numberOfLines={lines}>
          {name}
        </Text>
        {showsLead && (
          <Text variant="caption" center={isBeside} numberOfLines={1}>
            {leadText(t, leadName)}
          </Text>
        )}
      </View>
      {open && !isBeside && menu}
    </>
  );
  const shared = {
    testID: 'team-head',
    'aria-label': `${name}, ${countsText(t, counts)}`,
    style: [
      at({ ...head, height: Math.min(head.height, TALLEST_HEAD) }),
      isBeside ? styles.beside : styles.above,
    ],
  };
  return open ? (
    <Tap {...shared} onPress={() => open({ kind: 'team', teamKey })}>
      {content}
    </Tap>
  ) : (
    <View {...shared} accessible role="img">
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  rail: { borderRadius: radius.pill, backgroundColor: colors.tabBar },
  beside: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.row,
  },
  above: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.row },
  wordsAbove: { alignSelf: 'stretch' },
  wordsAfter: { flex: 1 },
});
