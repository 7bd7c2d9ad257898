import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { dialogs } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import { useObservable } from '@/lib/use-observable';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const [dialog] = useObservable(dialogs);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = dialog;

  return (
    <Overlay label={title} place="center" onDismiss={() => answer(false)}>
      <View style={styles.panel} testID="dialog">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <ScrollView>
            <Text>{message}</Text>
          </ScrollView>
        ) : null}
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
              style={styles.button}
            />
          )}
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.lg },
});
