import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { space } from '@/lib/theme';

interface SubmitButtonProps {
  label: string;
  request: { submit(): void; busy: boolean; problem: string | undefined };
}

/** A form's main button, under the reason why its last try failed. */
export function SubmitButton({ label, request: { submit, busy, problem } }: SubmitButtonProps): ReactNode {
  return (
    <View style={styles.block}>
      {problem && <Notice tone="crimson" text={problem} />}
      <Button label={label} busy={busy} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, marginTop: space.xs },
});
