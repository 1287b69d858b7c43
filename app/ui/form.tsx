import { zodResolver } from '@hookform/resolvers/zod';
import type { ProblemType } from '@tender-finder/domain/api';
import type { ReactElement } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type PathValue,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getUserMessage, isProblem } from '../platform/api/errors';
import { TextField, type TextFieldProps } from './text-field';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Receives the parsed values. What it throws becomes `submitError`. */
  onSubmit: (values: Output) => unknown;
  /** API problems to show beside a field instead. */
  fieldProblems?: Partial<Record<FieldPath<NoInfer<Input>>, ProblemType>>;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  submit: () => void;
  submitError: string | undefined;
};

/** react-hook-form, validated by a domain schema. A failed submit keeps what was typed. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldProblems = {},
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, errors } = form.formState;
  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = (Object.keys(fieldProblems) as FieldPath<Input>[]).find(
        (name) => {
          const problem = fieldProblems[name];
          return problem && isProblem(error, problem);
        },
      );
      form.setError(fieldName ?? 'root', { message: getUserMessage(error) });
    }
  });
  return {
    ...form,
    submit() {
      if (!isSubmitting) void submitValues();
    },
    submitError: errors.root?.message,
  };
}

export interface FormTextFieldProps<
  Input extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Binds a form field to any control that takes `value`, `onChange` and `error`. */
export function useFieldProps<
  Input extends FieldValues,
  Output,
  Name extends FieldPath<Input>,
>(
  control: Control<Input, unknown, Output>,
  name: Name,
): {
  value: PathValue<Input, Name>;
  onChange: (value: PathValue<Input, Name>) => void;
  error: string | undefined;
} {
  const { field, fieldState } = useController({ control, name });
  // A list reports an invalid element at that element's index.
  const error = [fieldState.error].flat().find(Boolean);
  return {
    value: field.value,
    onChange: field.onChange,
    error: error?.message,
  };
}
