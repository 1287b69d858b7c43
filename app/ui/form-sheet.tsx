import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Button } from './button';
import { useConfirm } from './confirmation';
import type { SchemaForm } from './form';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { DISCARD_CONFIRMATION } from './use-discard-guard';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with the submit button and error of `form`. Closing it asks before dropping typed text. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function confirmAndClose(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void confirmAndClose()}
      footer={
        <Button
          label={submitLabel}
          onPress={form.submit}
          isLoading={isSubmitting}
        />
      }
    >
      {children}
      <Notice tone="danger" message={form.submitError} />
    </Sheet>
  );
}
