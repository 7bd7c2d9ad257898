import { isManager } from '@sro/domain';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useBottomSpace, useLayout } from '@/components/ui';
import { fittedLayout, stackedLayout, tagBox } from '@/lib/attendance/rail-geometry';
import type { Rail } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { HangingTag } from './hanging-tag';
import type { Open } from './open';
import { GLIDE_MS } from './tag-motion';
import { TeamCard, TeamHead } from './team-card';
import { useScrollWindow } from './use-scroll-window';
import { useSettledOrder } from './use-settled-order';

/** Room for the cards' shadows inside the scrolling area. */
export const SHADOW_ROOM = 4;

/** Every team's rails as one surface, so that a tag can also glide from one team to another. */
export const RailsView = memo(function RailsView({ rails, open }: { rails: Rail[]; open: Open }): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const { isCounter, gutter } = useLayout();
  const bottomSpace = useBottomSpace();
  const view = useScrollWindow();

  const width = view.width - gutter - (isCounter ? space.lg : gutter);
  const height = view.height - 2 * SHADOW_ROOM;
  const sizes = rails.map((rail) => rail.tags.length).join();
  const layout = useMemo(() => {
    const teamSizes = sizes.split(',').map(Number);
    return isCounter ? fittedLayout(teamSizes, width, height) : stackedLayout(teamSizes, width);
  }, [sizes, isCounter, width, height]);

  const cards: ReactElement[] = [];
  const hung: ReactElement[] = [];
  for (const [index, { key, tags, ...team }] of rails.entries()) {
    const card = layout.cards[index];
    if (!card || width <= 0 || !view.isNear(card.y, card.height)) continue;
    cards.push(<TeamCard key={key} card={card} layout={layout} />);
    hung.push(
      <TeamHead key={key} teamKey={key} {...team} card={card} open={isManager(me.role) ? open : null} />,
    );
    if (tags.length === 0) {
      const { x: left, y: top, width: along } = card.rails;
      cards.push(
        <Text key={`${key} empty`} color="muted" center style={[styles.vacant, { left, top, width: along }]}>
          {t('attendance.empty.title')}
        </Text>,
      );
    }
    for (const [position, { id, place }] of tags.entries()) {
      const box = tagBox(layout, card, position);
      if (!view.isNear(box.y, box.height)) continue;
      hung.push(
        <HangingTag
          key={id}
          id={id}
          place={place}
          width={box.width}
          air={layout.shape.air}
          x={box.x}
          y={box.y}
          open={open}
        />,
      );
    }
  }
  const inReadingOrder = useSettledOrder(hung, 2 * GLIDE_MS);

  return (
    <ScrollView
      testID="rails"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={{
        paddingLeft: gutter,
        paddingTop: SHADOW_ROOM,
        paddingBottom: isCounter ? SHADOW_ROOM : bottomSpace,
      }}
      {...view.scrollProps}
    >
      {width > 0 && (
        <View style={{ width, height: layout.height }}>
          {cards}
          {inReadingOrder}
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  vacant: { position: 'absolute', paddingTop: 44 },
});
