import {
  pricingRatesEntity,
  pricingRatesInputSchema,
} from '@tender-finder/domain/calculator';
import { pickChangedFields } from '@tender-finder/domain/sync';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  FieldRow,
  FormTextField,
  Row,
  Text,
  useActionRunner,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';
import { type CalculatorForm, formatFieldValue } from './calculator-form';
import { SimplesSheet } from './simples-sheet';

const RATE_FIELDS = [
  { name: 'overheadPct', label: 'Despesas fixas' },
  { name: 'marginPct', label: 'Margem' },
  { name: 'taxPct', label: 'Impostos' },
] as const;

export const RateFields = observer(function RateFields({
  form,
}: {
  form: CalculatorForm;
}) {
  const { company, replica } = useCompany();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isSimplesOpen, setIsSimplesOpen] = useState(false);
  const { control, setValue } = form;
  const rates = pricingRatesInputSchema.safeParse(useWatch({ control })).data;
  const changedRates = rates
    ? pickChangedFields(rates, replica.getSingleton(pricingRatesEntity))
    : {};

  function saveRates(): void {
    replica.updateSingleton(pricingRatesEntity, changedRates);
    if (!replica.isParked(company.id))
      showToast('Os próximos cálculos começam com estes percentuais');
  }

  return (
    <Card style={styles.card}>
      <FieldRow minFieldWidth={96}>
        {RATE_FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            {...field}
            control={control}
            inputMode="decimal"
            placeholder="0"
            trailing={
              <Text color="muted" style={styles.percentSign}>
                %
              </Text>
            }
          />
        ))}
      </FieldRow>
      <Row wrap>
        <Chip
          label="Alíquota do Simples"
          onPress={() => setIsSimplesOpen(true)}
        />
        {Object.keys(changedRates).length > 0 && (
          <Chip label="Usar como padrão" onPress={() => runAction(saveRates)} />
        )}
      </Row>
      {isSimplesOpen && (
        <SimplesSheet
          isMei={company.size === 'MEI'}
          onClose={() => setIsSimplesOpen(false)}
          onApply={(taxPct) => {
            setValue('taxPct', formatFieldValue(taxPct), {
              shouldValidate: true,
            });
            setIsSimplesOpen(false);
          }}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12 },
  // Overlaps the input's right padding, to leave room for a rate such as 10,022.
  percentSign: { flexShrink: 0, marginLeft: -18, paddingRight: 10 },
});
