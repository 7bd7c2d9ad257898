import type { Intent } from '@sro/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form';
import { useStore } from '@/lib/store';

interface OneLineSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  field: z.ZodString;
  submitLabel: string;
  intentOf(text: string): Intent;
  onSent(): void;
  onClose(): void;
}

/** Asks for one line of text, and sends the op that it completes. */
export function OneLineSheet({
  label,
  field,
  submitLabel,
  intentOf,
  onSent,
  ...sheet
}: OneLineSheetProps): ReactNode {
  const { act } = useStore();
  const { control, handleSubmit, formState } = useZodForm(z.object({ text: field }), { text: '' });
  const submit = handleSubmit(async ({ text }) => (await act(intentOf(text))).ok && onSent());
  return (
    <Sheet
      {...sheet}
      dirty={formState.isDirty}
      footer={<Button label={submitLabel} busy={formState.isSubmitting} onPress={submit} />}
    >
      <FormField control={control} name="text" label={label} autoFocus onSubmit={submit} />
    </Sheet>
  );
}
