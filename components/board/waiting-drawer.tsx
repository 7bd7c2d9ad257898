import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { IconButton, SearchField, Text, useSheetOpen } from '@/components/ui';
import { useDesk, useSomebodyPicked } from '@/lib/board/desk';
import { useTyping } from '@/lib/board/use-typing';
import { countOf, waitingTeams } from '@/lib/board/waiting';
import { useTranslation } from '@/lib/i18n';
import { hasMouse, navigationKeys, useTypingFocus } from '@/lib/platform/desktop';
import { useLateLive } from '@/lib/store';
import { colors, radius, shadows, space } from '@/lib/theme';
import { DragSource } from './drag';
import { PickLine } from './pick-line';
import type { WaiterPlace } from './waiter-pill';
import { NobodyWaiting, WaitingList } from './waiting-list';

interface WaitingDrawerProps {
  place?: Exclude<WaiterPlace, 'strip'>;
  /** Given where the drawer covers the rooms, so that it gets out of the way once a name is picked. */
  onClose?(): void;
  style?: StyleProp<ViewStyle>;
}

export function WaitingDrawer({ place = 'drawer', onClose, style }: WaitingDrawerProps): ReactNode {
  const { t } = useTranslation();
  const { canWrite } = useDesk();
  const field = useRef<TextInput>(null);
  const waiting = useLateLive(waitingTeams);
  const { text, type, press, enter, teams, nextId, news } = useTyping(waiting);
  const somebodyPicked = useSomebodyPicked();
  const covered = useSheetOpen();
  useTypingFocus(field, !covered);

  const onTapped = () => {
    type('');
    onClose?.();
  };
  const list = <WaitingList teams={teams} place={place} nextId={nextId} onTapped={onTapped} />;

  return (
    <View testID="waiting" style={[styles.drawer, style]}>
      <View style={styles.head}>
        <Text variant="title" color="white" role="heading" aria-level={2}>
          {t('board.waiting.title', { count: countOf(waiting) })}
        </Text>
        {onClose && (
          <IconButton icon="chevrons-right" color="white" label={t('common.close')} onPress={onClose} />
        )}
      </View>
      <View {...navigationKeys(press)}>
        <SearchField
          ref={field}
          label={t('board.waiting.find')}
          placeholder={t(somebodyPicked ? 'board.waiting.findRoom' : 'board.waiting.find')}
          value={text}
          maxLength={80}
          autoComplete="off"
          onChangeText={type}
          onSubmit={() => enter() && onClose?.()}
        />
      </View>
      {waiting.length === 0 ? (
        <NobodyWaiting />
      ) : onClose || !canWrite ? (
        list
      ) : (
        <DragSource pull="x">{list}</DragSource>
      )}
      {canWrite && (
        <View>
          <PickLine idle={t(hasMouse ? 'board.waiting.keysHint' : 'board.waiting.hint')} news={news} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.crimson,
    ...shadows.floating,
  },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
