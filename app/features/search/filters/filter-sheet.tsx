import { Fragment, type ReactElement } from 'react';
import {
  Button,
  CheckRow,
  Column,
  Field,
  FormMoneyField,
  ListCard,
  Row,
  SegmentedControl,
  Sheet,
  useFieldProps,
  useSchemaForm,
} from '../../../ui';
import { CitiesField, ModalitiesField, StatesField } from '../../criteria';
import type { SearchState, SearchStateProps } from '../search-state';
import { BuyerField } from './buyer-field';
import { DeadlineFields } from './deadline-fields';
import {
  buildFilterInput,
  type FilterForm,
  filterFormSchema,
} from './filter-form';
import {
  buildClearedFilters,
  FILTER_NAMES,
  type FilterName,
  FILTERS,
  KIND_LABELS,
} from './filters';

const KIND_OPTIONS = [
  { value: 'any', label: 'Tudo' },
  { value: 'goods', label: KIND_LABELS.goods },
  { value: 'services', label: KIND_LABELS.services },
] as const;

function useFilterFields({
  control,
  submit,
}: FilterForm): Record<FilterName, ReactElement> {
  const moneyProps = { control, onSubmitEditing: submit };
  return {
    uf: <StatesField label="Estados" {...useFieldProps(control, 'uf')} />,
    city: (
      <CitiesField label="Municípios" {...useFieldProps(control, 'city')} />
    ),
    modality: (
      <ModalitiesField
        label="Modalidades"
        {...useFieldProps(control, 'modality')}
      />
    ),
    value: (
      <>
        <FormMoneyField {...moneyProps} name="valueMin" label="Valor mínimo" />
        <FormMoneyField {...moneyProps} name="valueMax" label="Valor máximo" />
        <ListCard>
          <CheckRow
            title="Incluir valor sigiloso ou não informado"
            {...useFieldProps(control, 'includeUnknownValue')}
          />
        </ListCard>
      </>
    ),
    deadline: <DeadlineFields control={control} />,
    exclusive: (
      <ListCard>
        <CheckRow
          title="Só com itens exclusivos para ME/EPP"
          {...useFieldProps(control, 'exclusiveOnly')}
        />
      </ListCard>
    ),
    kind: (
      <Field label="O que o órgão compra">
        <SegmentedControl
          options={KIND_OPTIONS}
          {...useFieldProps(control, 'kind')}
        />
      </Field>
    ),
    buyer: (
      <BuyerField
        label="Órgão comprador"
        {...useFieldProps(control, 'buyerCnpj')}
      />
    ),
  };
}

interface FilterSheetProps extends SearchStateProps {
  /** Without it, the sheet shows every filter. */
  filterName?: FilterName;
  onClose: () => void;
}

/** Closing the sheet applies its changes, so that nothing typed is lost. */
export function FilterSheet({
  filterName,
  state,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  function applyChanges(changes: SearchState): void {
    onChange(changes);
    onClose();
  }

  const form = useSchemaForm({
    schema: filterFormSchema,
    defaultValues: buildFilterInput(state),
    onSubmit: applyChanges,
  });
  const fields = useFilterFields(form);
  const { errors, isDirty } = form.formState;
  // A link can hold a reversed range, whose error must be visible to be fixed.
  const shownNames = FILTER_NAMES.filter(
    (name) =>
      !filterName ||
      name === filterName ||
      FILTERS[name].fields.some((field) => field in errors),
  );

  return (
    <Sheet
      title={filterName ? FILTERS[filterName].title : 'Filtros'}
      onClose={isDirty ? form.submit : onClose}
      footer={
        <Row>
          <Button
            label="Limpar"
            variant="secondary"
            onPress={() => applyChanges(buildClearedFilters(shownNames))}
          />
          <Column grow>
            <Button label="Aplicar" onPress={form.submit} />
          </Column>
        </Row>
      }
    >
      {shownNames.map((name) => (
        <Fragment key={name}>{fields[name]}</Fragment>
      ))}
    </Sheet>
  );
}
