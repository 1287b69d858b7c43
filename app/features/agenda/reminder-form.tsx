import {
  type Reminder,
  reminderEntity,
  reminderInputSchema,
} from '@tender-finder/domain/agenda';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  FieldRow,
  FormDateField,
  FormTextField,
  useFieldProps,
} from '../../ui';
import { useCompany } from '../companies';
import { RowFormScreen, useRowForm } from '../sync';
import { TrackedTenderField } from '../tenders';

export type ReminderInput = z.input<typeof reminderInputSchema>;

interface ReminderFormProps {
  reminder: Reminder | undefined;
  defaultValues: ReminderInput;
}

export function ReminderForm({
  reminder,
  defaultValues,
}: ReminderFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { replica } = useCompany();
  const form = useRowForm({
    replica,
    entity: reminderEntity,
    initialRow: reminder,
    schema: reminderInputSchema,
    defaultValues,
    buildNewRow: (fields) => ({ ...fields, done: false }),
    rowNoun: 'lembrete',
    describeDeletion: ({ title }) =>
      `“${title}” sai da agenda de toda a equipe.`,
  });
  const { control } = form;
  const tenderField = useFieldProps(control, 'linkedControlNumber');
  const controlNumber = tenderField.value;

  return (
    <RowFormScreen form={form}>
      <FormTextField
        control={control}
        name="title"
        label="O que lembrar"
        placeholder="Ex.: enviar as amostras"
        autoFocus={!reminder}
      />
      <FieldRow minFieldWidth={170}>
        <FormDateField control={control} name="date" label="Data" />

        <FormTextField
          control={control}
          name="time"
          label="Hora (Brasília)"
          keyboardType="numbers-and-punctuation"
        />
      </FieldRow>
      <TrackedTenderField {...tenderField} />
      {controlNumber ? (
        <Button
          variant="text"
          label="Abrir a licitação"
          onPress={() => navigation.navigate('TenderDetail', { controlNumber })}
        />
      ) : null}
    </RowFormScreen>
  );
}
