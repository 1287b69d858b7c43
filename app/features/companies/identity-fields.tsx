import {
  COMPANY_SIZE_NAMES,
  companySizeSchema,
} from '@tender-finder/domain/companies';
import { type City, formatCity } from '@tender-finder/domain/places';
import { type ReactElement, useState } from 'react';
import {
  FormTextField,
  PickerField,
  SelectField,
  Sheet,
  useFieldProps,
} from '../../ui';
import { CitySearch } from '../criteria';
import type { ProfileForm } from './profile-form';

const SIZE_OPTIONS = companySizeSchema.options.map((size) => ({
  value: size,
  label: COMPANY_SIZE_NAMES[size],
}));

/** Choosing the city also sets the state. */
function HeadOfficeField({ form }: { form: ProfileForm }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const {
    value: ibgeCode,
    onChange,
    error,
  } = useFieldProps(form.control, 'ibgeCityCode');
  const { city: name, uf } = form.getValues();

  function selectCity(city: City): void {
    setIsOpen(false);
    form.setValue('city', city.name);
    form.setValue('uf', city.uf);
    onChange(city.ibgeCode);
  }

  return (
    <>
      <PickerField
        label="Município e estado"
        valueText={ibgeCode && formatCity({ name, uf })}
        error={error && 'Escolha o município da sede'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sede da empresa" onClose={() => setIsOpen(false)}>
          <CitySearch
            label="Nome do município"
            autoFocus
            onSelect={selectCity}
          />
        </Sheet>
      )}
    </>
  );
}

export function IdentityFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="legalName"
        label="Razão social"
        autoCapitalize="words"
        autoComplete="organization"
      />
      {/* A CNPJ may hold letters, so it must not get a numeric keypad. */}
      <FormTextField
        control={form.control}
        name="cnpj"
        label="CNPJ"
        placeholder="00.000.000/0000-00"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        label="Porte"
        options={SIZE_OPTIONS}
        {...useFieldProps(form.control, 'size')}
      />
      <HeadOfficeField form={form} />
    </>
  );
}
