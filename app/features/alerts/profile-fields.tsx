import type {
  AlertProfileFields,
  AlertProfileInput,
} from '@tender-finder/domain/alerts';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  FieldRow,
  FormMoneyField,
  FormTextField,
  Section,
  Text,
  useFieldProps,
} from '../../ui';
import {
  CatalogCodesField,
  CitiesField,
  KeywordsField,
  ModalitiesField,
  StatesField,
} from '../criteria';

type ProfileFormOutput = Omit<AlertProfileFields, 'active'>;

export function ProfileFields({
  control,
}: {
  control: Control<AlertProfileInput, unknown, ProfileFormOutput>;
}): ReactElement {
  return (
    <>
      <Section title="O que procurar">
        <Card style={styles.card}>
          <KeywordsField
            label="Palavras-chave"
            placeholder="Ex.: cadeira, mesa de escritório"
            hint="Basta uma delas no objeto ou em um item."
            {...useFieldProps(control, 'keywords')}
          />
          <CatalogCodesField {...useFieldProps(control, 'catalogCodes')} />
          <KeywordsField
            label="Palavras excluídas"
            placeholder="Ex.: rodas, odontológica"
            hint="Descartam o item ou, se estiverem no objeto, a licitação."
            {...useFieldProps(control, 'excludedWords')}
          />
        </Card>
      </Section>
      <Section title="Onde">
        <Card style={styles.card}>
          <StatesField
            label="Estados"
            hint="Sem nada marcado, vale o Brasil inteiro."
            {...useFieldProps(control, 'ufs')}
          />
          <CitiesField
            label="Municípios"
            hint="Somam-se aos estados marcados."
            {...useFieldProps(control, 'cities')}
          />
        </Card>
      </Section>
      <Section title="Opcionais">
        <Card style={styles.card}>
          <FieldRow minFieldWidth={140}>
            <FormMoneyField
              control={control}
              name="valueMin"
              label="Valor mínimo"
            />
            <FormMoneyField
              control={control}
              name="valueMax"
              label="Valor máximo"
            />
          </FieldRow>
          <Text variant="caption" color="muted" style={styles.rangeHint}>
            Licitações de valor sigiloso ou não informado sempre entram.
          </Text>
          <ModalitiesField
            label="Modalidades"
            hint="Sem nada marcado, valem todas."
            {...useFieldProps(control, 'modalities')}
          />
          <FormTextField
            control={control}
            name="name"
            label="Nome do alerta"
            placeholder="Ex.: Limpeza – SP"
            hint="Aparece na notificação. Em branco, o nome é automático."
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  rangeHint: { marginTop: -10 },
});
