import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { Overlay } from '@/components/ui/overlay';
import { useDesk, useSomebodyPicked } from '@/lib/board/desk';
import { countOf, waitingTeams } from '@/lib/board/waiting';
import { useTranslation } from '@/lib/i18n';
import { useLateLive } from '@/lib/store';
import { colors, radius, shadows, space } from '@/lib/theme';
import { DragSource } from './drag';
import { PickLine } from './pick-line';
import { WaitingDrawer } from './waiting-drawer';
import { NobodyWaiting, WaitingList } from './waiting-list';

/** The phone's drawer: a line of names under the thumb, which opens into the whole list with its search. */
export function WaitingStrip(): ReactNode {
  const { t } = useTranslation();
  const { canWrite } = useDesk();
  const { top, bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const teams = useLateLive(waitingTeams);
  const somebodyPicked = useSomebodyPicked();
  const close = () => setOpen(false);
  const list = <WaitingList teams={teams} place="strip" />;

  return (
    <View testID="waiting" style={styles.strip}>
      <View style={styles.head}>
        {!somebodyPicked && (
          <Text variant="heading" color="white" role="heading" aria-level={2}>
            {t('board.waiting.title', { count: countOf(teams) })}
          </Text>
        )}
        {canWrite && <PickLine idle={teams.length > 0 ? t('board.waiting.hint') : ''} />}
        <IconButton
          icon="chevrons-left"
          color="white"
          label={t('board.waiting.open')}
          onPress={() => setOpen(true)}
        />
      </View>
      {teams.length === 0 ? (
        <NobodyWaiting inLine />
      ) : canWrite ? (
        <DragSource pull="y">{list}</DragSource>
      ) : (
        list
      )}
      {open && (
        <Overlay label={t('board.waiting.list')} place="bottom" onDismiss={close}>
          <WaitingDrawer
            onClose={close}
            style={[styles.drawer, { top: top + space.md, bottom: bottom + space.md }]}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginLeft: space.md,
    paddingLeft: space.md,
    paddingBottom: 10,
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.crimson,
    ...shadows.floating,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.xs,
  },
  drawer: { position: 'absolute', right: 0, width: 300, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
