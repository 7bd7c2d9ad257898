import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Field } from '@/components/ui';
import type { FieldProps } from '@/components/ui/field';
import { useTranslation } from '@/lib/i18n';

export interface AddLineHandle {
  /** Adds what has been typed, if anything. False when it could not be added. */
  finish(): Promise<boolean>;
}

export interface Finishable {
  ref?: Ref<AddLineHandle>;
}

interface AddLineProps extends Finishable, Omit<FieldProps, 'ref' | 'onSubmit'> {
  onAdd(): Promise<boolean>;
}

/** A field with its own Add button, for filling a list one Enter after another. */
export function AddLine({ ref, onAdd, ...field }: AddLineProps): ReactNode {
  const { t } = useTranslation();
  useImperativeHandle(ref, () => ({ finish: async () => !field.value?.trim() || onAdd() }));
  const button = <Button compact icon="plus" label={t('common.add')} onPress={onAdd} style={styles.button} />;
  return <Field autoCorrect={false} enterKeyHint="done" right={button} onSubmit={onAdd} {...field} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -14 },
});
