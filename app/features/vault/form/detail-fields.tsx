import { formatDate, parseDate } from '@tender-finder/domain/time';
import {
  DOCUMENT_TYPE_NAMES,
  type DocumentType,
  documentTypeSchema,
  isClearanceCertificate,
  suggestExpiryDate,
} from '@tender-finder/domain/vault';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Column,
  FormDateField,
  FormTextField,
  InlineButton,
  ListCard,
  type Option,
  SelectField,
  SwitchRow,
  useFieldProps,
} from '../../../ui';
import type { DocumentForm, DocumentInput } from './document-form';

const TYPE_OPTIONS = documentTypeSchema.options.map((value) => ({
  value,
  label: DOCUMENT_TYPE_NAMES[value],
}));

const RESTRICTION_OPTIONS: Option<DocumentInput['restriction']>[] = [
  {
    value: 'none',
    label: 'Negativa ou regular',
    description: 'Inclui a positiva com efeitos de negativa',
  },
  {
    value: 'positive',
    label: 'Positiva',
    description: 'Aponta débitos ou processos',
  },
  {
    value: 'not_for_tenders',
    label: 'Não vale para licitações',
    description: 'A própria certidão traz esse aviso',
  },
];

function ExpiryField({ form }: { form: DocumentForm }): ReactElement {
  const { control } = form;
  const [type, issuedAt, expiresAt] = useWatch({
    control,
    name: ['type', 'issuedAt', 'expiresAt'],
  });
  const issueDate = parseDate(issuedAt);
  const suggestedDate =
    type && issueDate && !expiresAt
      ? suggestExpiryDate(type, issueDate)
      : undefined;
  return (
    <Column gap={6}>
      <FormDateField control={control} name="expiresAt" label="Válido até" />
      {suggestedDate ? (
        <InlineButton
          label={`Usar o prazo habitual: ${formatDate(suggestedDate)}`}
          onPress={() =>
            form.setValue('expiresAt', formatDate(suggestedDate), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ) : null}
    </Column>
  );
}

interface DetailFieldsProps {
  form: DocumentForm;
  onTypeChange: (type: DocumentType) => void;
}

export function DetailFields({
  form,
  onTypeChange,
}: DetailFieldsProps): ReactElement {
  const { control } = form;
  const type = useFieldProps(control, 'type');
  const isPermanent = useFieldProps(control, 'isPermanent');
  const restriction = useFieldProps(control, 'restriction');
  const hasResult =
    restriction.value !== 'none' ||
    (type.value !== null && isClearanceCertificate(type.value));

  return (
    <>
      <SelectField
        label="Tipo"
        options={TYPE_OPTIONS}
        {...type}
        onChange={(value) => {
          type.onChange(value);
          onTypeChange(value);
        }}
      />
      <FormTextField control={control} name="title" label="Nome" />
      <FormTextField
        control={control}
        name="issuer"
        label="Emissor (opcional)"
      />
      <FormDateField
        control={control}
        name="issuedAt"
        label="Data de emissão"
      />
      {!isPermanent.value && <ExpiryField form={form} />}
      <ListCard>
        <SwitchRow
          title="Este documento não vence"
          value={isPermanent.value}
          onChange={isPermanent.onChange}
        />
      </ListCard>
      {hasResult && (
        <SelectField
          label="Situação"
          options={RESTRICTION_OPTIONS}
          {...restriction}
        />
      )}
    </>
  );
}
