import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Field } from '@/components/ui';
import type { FieldProps } from '@/components/ui/field';
import { useTranslation } from '@/lib/i18n';

/** A field with its own Add button, for filling a list one Enter after another. */
export function AddLine(props: FieldProps & { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const button = (
    <Button compact icon="plus" label={t('common.add')} onPress={props.onSubmit} style={styles.button} />
  );
  return <Field autoCorrect={false} enterKeyHint="done" right={button} {...props} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -14 },
});
