import {
  type AlertCriteria,
  type AlertProfile,
  alertProfileEntity,
  alertProfileInputSchema,
  suggestProfileName,
} from '@tender-finder/domain/alerts';
import { formatDecimalInput } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../ui';
import { useCompany } from '../companies';
import { RowFormScreen, useRowForm } from '../sync';
import { ProfileFields } from './profile-fields';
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
  const form = useRowForm({
    replica,
    entity: alertProfileEntity,
    initialRow: profile,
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
    buildNewRow: (fields) => ({ ...fields, active: true }),
    rowNoun: 'alerta',
    describeDeletion: ({ name }) =>
      `“${name}” e as licitações que ele encontrou saem dos alertas de toda a equipe.`,
  });
  const preview = usePreview(useWatch({ control: form.control }));
  const hasFieldErrors = Object.keys(form.formState.errors).some(
    (name) => name !== 'root',
  );

  return (
    <RowFormScreen
      form={form}
      footerNote={
        hasFieldErrors ? (
          <Notice
            tone="danger"
            message="Corrija os campos marcados em vermelho."
          />
        ) : (
          <PreviewCount preview={preview} />
        )
      }
    >
      <ProfileFields control={form.control} />
      <PreviewTenders preview={preview} />
    </RowFormScreen>
  );
}
