import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';

interface EditFooterProps {
  onSave(): unknown;
  /** The question to ask first, and what a yes does. */
  archive?: { title: string; message: string; run(): unknown };
}

export function EditFooter({ onSave, archive }: EditFooterProps): ReactNode {
  const { t } = useTranslation();
  const ask = async () => {
    if (!archive) return;
    const { title, message, run } = archive;
    if (await confirm({ title, message, confirmLabel: t('common.archive'), danger: true })) run();
  };
  return (
    <View style={styles.row}>
      {archive && <Button variant="secondary" icon="archive" label={t('common.archive')} onPress={ask} />}
      <Button label={t('common.save')} onPress={onSave} style={styles.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  save: { flexGrow: 1 },
});
