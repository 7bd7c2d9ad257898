import type { Control, DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '@/lib/form';
import { ApiError } from '@/lib/api';
import { requestProblem, useRequest } from '@/lib/use-request';

interface RequestFormOptions<Input extends FieldValues, Output> {
  defaults: DefaultValues<NoInfer<Input>>;
  send(values: Output): Promise<unknown>;
  /** The field beside which each of the server's refusals is shown. */
  blame?: Record<string, FieldPath<NoInfer<Input>>>;
}

export interface RequestForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  control: Control<Input, unknown, Output>;
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
}

/** A form that is sent straight to the server, and keeps what was typed when that fails. */
export function useRequestForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { defaults, send, blame = {} }: RequestFormOptions<Input, Output>,
): RequestForm<Input, Output> {
  const form = useZodForm(schema, defaults);
  const blamed = (error: unknown) => (error instanceof ApiError ? blame[error.code] : undefined);
  const { run, busy, problem } = useRequest((values: Output) =>
    send(values).catch((error: unknown) => {
      const field = blamed(error);
      if (!field) throw error;
      form.setError(field, { message: requestProblem(error) }, { shouldFocus: true });
    }),
  );
  const submit = () => void form.handleSubmit((values) => run(values))();
  return { form, control: form.control, submit, busy, problem };
}
