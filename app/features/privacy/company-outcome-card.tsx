import type {
  AffectedCompany,
  CompanyOutcome,
} from '@tender-finder/domain/privacy';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Card, Column, SelectField, Text, useFieldProps } from '../../ui';
import {
  type AccountDeletionInput,
  type AccountDeletionOutput,
  DELETE_COMPANY,
} from './account-deletion-form';

const OUTCOME_DESCRIPTIONS: Record<CompanyOutcome, string> = {
  deleted: 'Será excluída, com o funil, o cofre, os alertas e a agenda.',
  kept: 'Continua com os outros administradores. Você sai da equipe.',
  needs_choice: 'Tem outros membros, e só você a administra.',
};

interface CompanyOutcomeProps {
  company: AffectedCompany;
  control: Control<AccountDeletionInput, unknown, AccountDeletionOutput>;
}

function ChoiceField({ company, control }: CompanyOutcomeProps): ReactElement {
  const options = [
    ...company.otherMembers.map(({ id, name, email }) => ({
      value: id,
      label: `Passar para ${name}`,
      description: email,
    })),
    {
      value: DELETE_COMPANY,
      label: 'Excluir a empresa',
      description: 'Toda a equipe perde os dados e os documentos',
    },
  ];
  return (
    <SelectField
      label="O que fazer com ela"
      options={options}
      {...useFieldProps(control, `choiceByCompanyId.${company.id}`)}
    />
  );
}

export function CompanyOutcomeCard({
  company,
  control,
}: CompanyOutcomeProps): ReactElement {
  return (
    <Card>
      <Column gap={2}>
        <Text variant="strong">{company.legalName}</Text>
        <Text
          variant="caption"
          color={company.outcome === 'deleted' ? 'danger' : 'muted'}
        >
          {OUTCOME_DESCRIPTIONS[company.outcome]}
        </Text>
      </Column>
      {company.outcome === 'needs_choice' && (
        <ChoiceField company={company} control={control} />
      )}
    </Card>
  );
}
