import {
  type Entity,
  type Fields,
  pickChangedFields,
  type Row,
} from '@tender-finder/domain/sync';
import { capitalize } from '@tender-finder/domain/text';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAppNavigation } from '../../platform/navigation';
import {
  type SchemaForm,
  useConfirm,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from '../../ui';
import type { Replica } from './replica';

interface RowFormOptions<E extends Entity, Input, Output> {
  replica: Replica;
  entity: E;
  /** The row as it was when the form opened. Undefined creates one. */
  initialRow: Row<E> | undefined;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Adds the fields of a new row that the form does not show. */
  buildNewRow: (fields: Output) => Fields<E>;
  /** A masculine noun in lower case, such as `lembrete`. */
  rowNoun: string;
  /** The message of the confirmation that precedes a delete. */
  describeDeletion: (row: Row<E>) => string;
}

export interface RowFormActions {
  rowNoun: string;
  submit: () => void;
  submitError: string | undefined;
  /** Asks first. Undefined while the row is being created. */
  deleteRow: (() => Promise<void>) | undefined;
}

/** A form that creates a row or saves its changed fields, and then leaves the screen. */
export function useRowForm<
  E extends Entity,
  Input extends FieldValues,
  Output extends Partial<Fields<E>>,
>({
  replica,
  entity,
  initialRow,
  schema,
  defaultValues,
  buildNewRow,
  rowNoun,
  describeDeletion,
}: RowFormOptions<E, Input, Output>): SchemaForm<Input, Output> &
  RowFormActions {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit(fields) {
      const rowId = saveRow(fields);
      closeForm();
      if (!replica.isParked(rowId)) showToast(`${capitalize(rowNoun)} salvo`);
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveRow(fields: Output): string {
    if (!initialRow) return replica.createRow(entity, buildNewRow(fields));
    const changedFields = pickChangedFields<Partial<Fields<E>>>(
      fields,
      initialRow,
    );
    replica.updateRow(entity, initialRow.id, changedFields);
    return initialRow.id;
  }

  async function deleteRow(row: Row<E>): Promise<void> {
    const isConfirmed = await confirm({
      title: `Excluir ${rowNoun}?`,
      message: describeDeletion(row),
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replica.deleteRow(entity, row.id);
    closeForm();
  }

  return {
    ...form,
    rowNoun,
    deleteRow: initialRow && (() => deleteRow(initialRow)),
  };
}
