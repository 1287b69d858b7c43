import {
  type AlertCriteria,
  type AlertProfile,
  alertProfileEntity,
  alertProfileInputSchema,
  suggestProfileName,
} from '@tender-finder/domain/alerts';
import { formatDecimalInput } from '@tender-finder/domain/numbers';
import { pickChangedFields } from '@tender-finder/domain/sync';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  useActionRunner,
  useConfirm,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';
import { ProfileFields, type ProfileFormOutput } from './profile-fields';
import { PreviewCount, PreviewTenders, usePreview } from './profile-preview';

interface ProfileFormProps {
  profile: AlertProfile | undefined;
  initialCriteria: AlertCriteria;
}

export function ProfileForm({
  profile,
  initialCriteria,
}: ProfileFormProps): ReactElement {
  const { replica } = useCompany();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const form = useSchemaForm({
    schema: alertProfileInputSchema,
    defaultValues: {
      ...initialCriteria,
      // A suggested name stays blank, so that it follows the edited criteria.
      name:
        profile && profile.name !== suggestProfileName(profile)
          ? profile.name
          : '',
      valueMin: formatDecimalInput(initialCriteria.valueMin),
      valueMax: formatDecimalInput(initialCriteria.valueMax),
    },
    onSubmit(fields) {
      const rowId = saveProfile(fields);
      closeForm();
      if (!replica.isParked(rowId)) showToast('Alerta salvo');
    },
  });
  const preview = usePreview(useWatch({ control: form.control }));
  const hasFieldErrors = Object.keys(form.formState.errors).some(
    (name) => name !== 'root',
  );
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveProfile(fields: ProfileFormOutput): string {
    if (!profile)
      return replica.createRow(alertProfileEntity, { ...fields, active: true });
    replica.updateRow(
      alertProfileEntity,
      profile.id,
      pickChangedFields(fields, { ...profile }),
    );
    return profile.id;
  }

  async function deleteProfile({ id, name }: AlertProfile): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Excluir alerta?',
      message: `“${name}” e as licitações que ele encontrou saem dos alertas de toda a equipe.`,
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replica.deleteRow(alertProfileEntity, id);
    closeForm();
  }

  return (
    <Screen
      title={profile ? 'Editar alerta' : 'Novo alerta'}
      actions={
        profile && (
          <IconButton
            icon={Trash}
            color="danger"
            label="Excluir alerta"
            onPress={() => runAction(() => deleteProfile(profile))}
          />
        )
      }
      footer={
        <>
          <Notice tone="danger" message={form.submitError} />
          {hasFieldErrors ? (
            <Notice
              tone="danger"
              message="Corrija os campos marcados em vermelho."
            />
          ) : (
            <PreviewCount preview={preview} />
          )}
          <Button label="Salvar" onPress={form.submit} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <PreviewTenders preview={preview} />
    </Screen>
  );
}
