import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Refusal } from '@sro/domain';
import { Button, FormTimeField, Notice, Sheet, Text } from '@/components/ui';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import type { ReviewItem } from '@/lib/review/items';
import { recordingOf, type LateWork } from '@/lib/review/late-work';
import { needsEnd, timesSchema, typedTimesOf } from '@/lib/review/times-form';
import { useReviewVerbs } from '@/lib/review/use-review';
import { refusalText, useStore } from '@/lib/store';
import { space } from '@/lib/theme';

interface FixTimesSheetProps {
  item: ReviewItem;
  work: LateWork;
  onClose(): void;
}

export function FixTimesSheet({ item, work: latest, onClose }: FixTimesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store, rows } = useStore();
  const { replace } = useReviewVerbs();
  // The fields stay with the stays that they were opened for.
  const [work] = useState(latest);
  const [refusal, setRefusal] = useState<Refusal>();
  const { control, handleSubmit, formState } = useZodForm(
    timesSchema(work, rows(), store.timezone),
    typedTimesOf(work, store.timezone),
  );
  const save = handleSubmit(async (typed) => {
    const result = await replace(item, recordingOf(typed));
    if (result.ok) onClose();
    else setRefusal(result.refusal);
  });

  return (
    <Sheet
      title={t('sync.fixTimes')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />}
    >
      {work.stays.map((stay, index) => (
        <View key={stay.id} style={styles.stay}>
          <Text variant="strong">{t('sync.whoWhere', { name: stay.name, room: stay.room })}</Text>
          <View style={styles.times}>
            <FormTimeField
              control={control}
              name={`stays.${index}.start`}
              label={t('sync.start')}
              style={styles.time}
            />
            <FormTimeField
              control={control}
              name={`stays.${index}.end`}
              label={t('sync.end')}
              hint={needsEnd(stay) ? undefined : t('sync.endHint')}
              onSubmit={save}
              style={styles.time}
            />
          </View>
        </View>
      ))}
      {refusal && <Notice tone="crimson" text={refusalText(refusal)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stay: { gap: space.xs },
  times: { flexDirection: 'row', gap: space.md },
  time: { flex: 1 },
});
