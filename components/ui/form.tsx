import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Choice, type ChoiceProps } from './choice';
import { Field, type FieldProps } from './field';
import { Stepper, type StepperProps } from './stepper';
import { TimeField } from './time-field';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'ref'>;

function useTextBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<FieldProps, Values, Output>): ReactNode {
  return <Field {...useTextBinding({ control, name })} {...rest} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<FieldProps, Values, Output>): ReactNode {
  return <TimeField {...useTextBinding({ control, name })} {...rest} />;
}

export function FormChoice<Values extends FieldValues, Output, T>({
  control,
  name,
  ...rest
}: Bound<ChoiceProps<T>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choice<T> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<StepperProps, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stepper value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}
