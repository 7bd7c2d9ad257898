import { refusal } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Sheet, Text } from '@/components/ui';
import { useDesk, useLatePicks } from '@/lib/board/desk';
import { namesOf } from '@/lib/board/people';
import { useTranslation } from '@/lib/i18n';
import { refusalText, useRows } from '@/lib/store';
import { sizes } from '@/lib/theme';
import { RatePicker, useRates } from './rate-picker';

interface PickLineProps {
  /** What to do, while nobody is picked. */
  idle: string;
  /** Said in place of anything else. */
  news?: string;
}

/** Says who is picked and what to do next, with the rate for them and a way to let go. */
export function PickLine({ idle, news }: PickLineProps): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  const [choosing, setChoosing] = useState(false);
  const { staffProfileIds, rateTableId } = useLatePicks((picks) => picks);
  const names = useRows((rows) => namesOf(rows, staffProfileIds));
  const rates = useRates(rateTableId);
  const count = staffProfileIds.length;
  const rate = rates.find(({ id }) => id === rateTableId)?.name;
  const rateText = t('board.rate.change', { name: rate ?? t('board.rate.usual') });
  const state = count > 0 ? t('board.waiting.picked', { count, names }) : idle;
  const chooseRate = (id: string | null) => {
    desk.picks.set({ ...desk.picks.get(), rateTableId: id });
    setChoosing(false);
  };

  return (
    <View style={styles.line}>
      <View style={styles.words} aria-live="polite" testID="pick-line">
        <Text variant="caption" color="white" numberOfLines={2}>
          {rates.length === 0 ? refusalText(refusal('no_rate')) : (news ?? state)}
        </Text>
        {rate && (
          <Text variant="tag" color="amberTint" numberOfLines={1}>
            {rateText}
          </Text>
        )}
      </View>
      {count > 0 && rates.length > 1 && (
        <IconButton icon="tag" size={18} color="white" label={rateText} onPress={() => setChoosing(true)} />
      )}
      {count > 0 && (
        <IconButton icon="x" size={18} color="white" label={t('board.waiting.unpick')} onPress={desk.clear} />
      )}
      {choosing && (
        <Sheet title={t('board.picker.title', { names })} onClose={() => setChoosing(false)}>
          <RatePicker value={rateTableId} onChange={chooseRate} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
