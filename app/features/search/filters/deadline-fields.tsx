import {
  addDays,
  formatDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import type { ReactElement } from 'react';
import { useNow } from '../../../platform/use-now';
import { Chip, Field, FormDateField, Row, useFieldProps } from '../../../ui';
import type { FilterForm } from './filter-form';

/** Bounds in days from today. */
const PRESETS = [
  { label: 'Hoje', maxDays: 0 },
  { label: 'Em até 7 dias', maxDays: 7 },
  { label: 'Em até 30 dias', maxDays: 30 },
  { label: 'Daqui a 5 dias ou mais', minDays: 5 },
];

export function DeadlineFields({
  control,
}: Pick<FilterForm, 'control'>): ReactElement {
  const today = toBrasiliaDate(useNow());
  const closesFrom = useFieldProps(control, 'closesFrom');
  const closesTo = useFieldProps(control, 'closesTo');
  const formatBound = (dayCount: number | undefined): string =>
    dayCount === undefined ? '' : formatDate(addDays(today, dayCount));
  return (
    <>
      <Field label="Fim das propostas">
        <Row wrap>
          {PRESETS.map(({ label, minDays, maxDays }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={
                closesFrom.value === formatBound(minDays) &&
                closesTo.value === formatBound(maxDays)
              }
              onPress={() => {
                closesFrom.onChange(formatBound(minDays));
                closesTo.onChange(formatBound(maxDays));
              }}
            />
          ))}
        </Row>
      </Field>
      <FormDateField
        control={control}
        name="closesFrom"
        label="Encerra a partir de"
      />
      <FormDateField control={control} name="closesTo" label="Encerra até" />
    </>
  );
}
