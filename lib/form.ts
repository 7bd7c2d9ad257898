import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { t } from './i18n';
import { common } from './i18n/locales/en/common';

const isInvalidKey = (message: string): message is keyof typeof common.invalid =>
  Object.hasOwn(common.invalid, message);

/** Turns a schema's short key, such as `bad_amount`, into a sentence. A sentence passes through. */
export function errorText(message: string | undefined): string | undefined {
  return message && isInvalidKey(message) ? t(`common.invalid.${message}`) : message;
}

/** Words for the checks that a schema gives no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_small') {
    const limit = issue.minimum.toLocaleString('en');
    if (issue.origin === 'array') return 'required';
    return t(issue.origin === 'string' ? 'common.limits.minLength' : 'common.limits.min', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = issue.maximum.toLocaleString('en');
    return t(issue.origin === 'string' ? 'common.limits.maxLength' : 'common.limits.max', { limit });
  }
  const wantsNumber = issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected);
  return wantsNumber ? 'bad_number' : 'bad_value';
}

/** What is wrong with one value, as a sentence; undefined when it passes. */
export function problemWith(schema: z.ZodType, value: unknown): string | undefined {
  return errorText(schema.safeParse(value, { error: describeIssue }).error?.issues[0]?.message);
}

/** A form checked by a zod schema: on submit, then on each change. `handleSubmit` gets the parsed output. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  'use no memo';
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema as z.ZodType<Output & FieldValues, Input>, { error: describeIssue }),
    defaultValues,
  });
  const submitting = useRef(false);
  // A double click or a second Enter must not save twice.
  const handleSubmit: typeof form.handleSubmit = (onValid, onInvalid) => async (event) => {
    if (submitting.current) return undefined;
    submitting.current = true;
    try {
      await form.handleSubmit(onValid, onInvalid)(event);
      return undefined;
    } finally {
      submitting.current = false;
    }
  };
  // react-hook-form changes one object in place, which the React Compiler would take for unchanged.
  return { ...form, handleSubmit, watch: form.watch.bind(null) as typeof form.watch };
}

/** Only what was edited, so that a save leaves alone what another device has changed meanwhile. */
export function changedFields<Values extends FieldValues>(
  values: Values,
  dirty: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirty[name])) as Partial<Values>;
}
