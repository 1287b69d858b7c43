import {
  calculateSimplesRate,
  listSimplesCaveats,
  SIMPLES_ANNEX_ACTIVITIES,
  SIMPLES_ANNEXES,
  SIMPLES_TABLE_LABEL,
  simplesInputSchema,
} from '@tender-finder/domain/calculator';
import { type Decimal, formatNumber } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  FormMoneyField,
  Notice,
  SelectField,
  Sheet,
  Text,
  useFieldProps,
  useSchemaForm,
} from '../../ui';

const TITLE = 'Simples Nacional';

const ANNEX_OPTIONS = SIMPLES_ANNEXES.map((annex) => ({
  value: annex,
  label: `Anexo ${annex}: ${SIMPLES_ANNEX_ACTIVITIES[annex]}`,
}));

interface SimplesSheetProps {
  isMei: boolean;
  onApply: (taxPct: Decimal) => void;
  onClose: () => void;
}

export function SimplesSheet({
  isMei,
  onApply,
  onClose,
}: SimplesSheetProps): ReactElement {
  const { control, submit } = useSchemaForm({
    schema: simplesInputSchema,
    defaultValues: { annex: 'I', revenue: '' },
    onSubmit: (values) => onApply(calculateSimplesRate(values)),
  });
  const annexField = useFieldProps(control, 'annex');
  const input = simplesInputSchema.safeParse(useWatch({ control })).data;

  if (isMei) {
    return (
      <Sheet
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Usar 0%" onPress={() => onApply('0')} />}
      >
        <Text>
          O MEI paga um valor fixo por mês, que não cresce com a venda. Use 0%
          de impostos e conte esse valor nas despesas fixas.
        </Text>
      </Sheet>
    );
  }

  const applyLabel = input
    ? `Usar ${formatNumber(calculateSimplesRate(input))}%`
    : 'Calcular a alíquota';
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={<Button label={applyLabel} onPress={submit} />}
    >
      <SelectField label="Atividade" options={ANNEX_OPTIONS} {...annexField} />
      <FormMoneyField
        control={control}
        name="revenue"
        label="Receita bruta de 12 meses"
        hint="Some os 12 meses anteriores ao mês passado. Empresa sem receita: 0."
        onSubmitEditing={submit}
      />
      {input && (
        <Notice tone="warning" message={listSimplesCaveats(input).join(' ')} />
      )}
      <Text variant="caption" color="muted">
        {SIMPLES_TABLE_LABEL}. Não vale para quem paga CBS e IBS fora do
        Simples. Confirme com seu contador.
      </Text>
    </Sheet>
  );
}
