import {
  type Reminder,
  reminderEntity,
  reminderInputSchema,
} from '@tender-finder/domain/agenda';
import { pickChangedFields } from '@tender-finder/domain/sync';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  FieldRow,
  FormDateField,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  useActionRunner,
  useConfirm,
  useDiscardGuard,
  useFieldProps,
  useSchemaForm,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';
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
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: reminderInputSchema,
    defaultValues,
    onSubmit(fields) {
      const rowId = saveReminder(fields);
      closeForm();
      if (!replica.isParked(rowId)) showToast('Lembrete salvo');
    },
  });
  const { control } = form;
  const tenderField = useFieldProps(control, 'linkedControlNumber');
  const controlNumber = tenderField.value;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveReminder(fields: z.output<typeof reminderInputSchema>): string {
    if (!reminder)
      return replica.createRow(reminderEntity, { ...fields, done: false });
    replica.updateRow(
      reminderEntity,
      reminder.id,
      pickChangedFields(fields, { ...reminder }),
    );
    return reminder.id;
  }

  async function deleteReminder({ id, title }: Reminder): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Excluir lembrete?',
      message: `“${title}” sai da agenda de toda a equipe.`,
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replica.deleteRow(reminderEntity, id);
    closeForm();
  }

  return (
    <Screen
      title={reminder ? 'Editar lembrete' : 'Novo lembrete'}
      actions={
        reminder && (
          <IconButton
            icon={Trash}
            color="danger"
            label="Excluir lembrete"
            onPress={() => runAction(() => deleteReminder(reminder))}
          />
        )
      }
      footer={
        <>
          <Notice tone="danger" message={form.submitError} />
          <Button label="Salvar" onPress={form.submit} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="O que lembrar"
        placeholder="Ex.: enviar as amostras"
        autoFocus={!reminder}
      />
      <FieldRow minFieldWidth={156}>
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
    </Screen>
  );
}
