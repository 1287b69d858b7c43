import {
  createLegalDetailsInputSchema,
  formatCpf,
  formatPostalCode,
  type LegalDetails,
  legalDetailsEntity,
  listMissingDetails,
  type Signer,
} from '@tender-finder/domain/declarations';
import { pickChangedFields } from '@tender-finder/domain/sync';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  FieldRow,
  FormTextField,
  ListCard,
  Notice,
  Screen,
  Section,
  SwitchRow,
  Text,
  useDiscardGuard,
  useFieldProps,
  useSchemaForm,
} from '../../ui';
import { useCompany } from '../companies';

interface LegalDetailsFormProps {
  details: LegalDetails;
  /** Their fields are required, as is the address. */
  signers: Signer[];
  onSaved?: () => void;
}

/** A whole screen. A document's screen shows it in its own place while details are missing. */
export function LegalDetailsForm({
  details,
  signers,
  onSaved,
}: LegalDetailsFormProps): ReactElement {
  const { company, replica } = useCompany();
  const [initialDetails] = useState(details);
  const form = useSchemaForm({
    schema: createLegalDetailsInputSchema(signers),
    defaultValues: {
      ...initialDetails,
      postalCode: formatPostalCode(initialDetails.postalCode),
      representativeCpf: formatCpf(initialDetails.representativeCpf),
    },
    onSubmit(fields) {
      replica.updateSingleton(
        legalDetailsEntity,
        pickChangedFields(fields, initialDetails),
      );
      allowLeaving();
      onSaved?.();
    },
  });
  const { control, setFocus } = form;
  const apprenticesField = useFieldProps(control, 'employsApprentices');
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const needsTechnicalLead = signers.includes('technicalLead');
  const [firstMissingField] = listMissingDetails(initialDetails, signers);
  useEffect(() => {
    if (firstMissingField) setFocus(firstMissingField);
  }, [firstMissingField, setFocus]);

  return (
    <Screen
      title="Endereço e representante"
      footer={
        <>
          <Notice tone="danger" message={form.submitError} />
          <Button label="Salvar" onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">
        Preencha uma vez: estes dados entram em todos os documentos que a
        empresa assina.
      </Text>
      {needsTechnicalLead && (
        <Notice
          tone="primary"
          message="A dispensa de vistoria pede também o responsável técnico."
        />
      )}
      <Section title={`Sede em ${company.city}/${company.uf}`}>
        <Card style={styles.card}>
          <FormTextField
            control={control}
            name="street"
            label="Logradouro"
            placeholder="Rua, avenida…"
            autoCapitalize="words"
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="streetNumber"
              label="Número"
              placeholder="120 ou s/n"
            />
            <FormTextField
              control={control}
              name="complement"
              label="Complemento"
              placeholder="Opcional"
            />
          </FieldRow>
          <FieldRow>
            <FormTextField
              control={control}
              name="district"
              label="Bairro"
              autoCapitalize="words"
            />
            <FormTextField
              control={control}
              name="postalCode"
              label="CEP"
              inputMode="numeric"
              autoComplete="postal-code"
            />
          </FieldRow>
        </Card>
      </Section>
      <Section title="Representante legal">
        <Card style={styles.card}>
          <FormTextField
            control={control}
            name="representativeName"
            label="Nome completo"
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="representativeRole"
            label="Cargo"
            placeholder="Ex.: sócio-administrador"
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="representativeCpf"
              label="CPF"
              inputMode="numeric"
            />
            <FormTextField
              control={control}
              name="representativeRg"
              label="RG"
              placeholder="Opcional"
              autoCapitalize="characters"
            />
          </FieldRow>
        </Card>
      </Section>
      <Section
        title={
          needsTechnicalLead
            ? 'Responsável técnico'
            : 'Responsável técnico (opcional)'
        }
      >
        <Card style={styles.card}>
          <FormTextField
            control={control}
            name="technicalLeadName"
            label="Nome do responsável técnico"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="technicalLeadRegistration"
            label="Registro no conselho"
            placeholder="Ex.: CREA-MG 123456"
            autoCapitalize="characters"
          />
        </Card>
      </Section>
      <ListCard>
        <SwitchRow
          title="Emprega menor aprendiz"
          description="A partir de 14 anos"
          value={apprenticesField.value}
          onChange={apprenticesField.onChange}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 14 } });
