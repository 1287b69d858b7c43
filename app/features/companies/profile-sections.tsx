import type { ComponentType, ReactElement } from 'react';
import { FormMoneyField, useFieldProps } from '../../ui';
import {
  CatalogCodesField,
  CitiesField,
  KeywordsField,
  ModalitiesField,
  StatesField,
} from '../criteria';
import { IdentityFields } from './identity-fields';
import type { ProfileForm, ProfileFormValues } from './profile-form';

const KEYWORD_EXAMPLES = [
  'material de limpeza',
  'material de escritório',
  'gêneros alimentícios',
  'medicamentos',
  'equipamentos de informática',
  'material de construção',
  'mobiliário',
  'uniformes',
];

interface FieldsProps {
  form: ProfileForm;
}

function ProductFields({ form: { control } }: FieldsProps): ReactElement {
  return (
    <>
      <KeywordsField
        label="Produtos e serviços"
        placeholder="Ex.: detergente, saco de lixo"
        examples={KEYWORD_EXAMPLES}
        {...useFieldProps(control, 'keywords')}
      />
      <CatalogCodesField {...useFieldProps(control, 'catalogCodes')} />
    </>
  );
}

function RegionFields({ form: { control } }: FieldsProps): ReactElement {
  return (
    <>
      <StatesField label="Estados" {...useFieldProps(control, 'regionUfs')} />
      <CitiesField
        label="Municípios"
        hint="Para atender uma cidade sem marcar o estado inteiro."
        {...useFieldProps(control, 'regionCities')}
      />
    </>
  );
}

function PreferenceFields({ form: { control } }: FieldsProps): ReactElement {
  return (
    <>
      <FormMoneyField control={control} name="valueMin" label="Valor mínimo" />
      <FormMoneyField control={control} name="valueMax" label="Valor máximo" />
      <ModalitiesField
        label="Modalidades preferidas"
        {...useFieldProps(control, 'modalities')}
      />
    </>
  );
}

export interface ProfileSection {
  title: string;
  description: string;
  fieldNames: (keyof ProfileFormValues)[];
  Fields: ComponentType<FieldsProps>;
}

/** The wizard's steps, and the sections of the profile screen. */
export const PROFILE_SECTIONS: [ProfileSection, ...ProfileSection[]] = [
  {
    title: 'Sua empresa',
    description: 'Como aparece no cartão CNPJ.',
    fieldNames: ['legalName', 'cnpj', 'size', 'ibgeCityCode'],
    Fields: IdentityFields,
  },
  {
    title: 'O que você vende',
    description:
      'Procuramos estas palavras no objeto e nos itens de cada licitação.',
    fieldNames: ['keywords', 'catalogCodes'],
    Fields: ProductFields,
  },
  {
    title: 'Onde você atende',
    description: 'Sem nada marcado, vale o Brasil inteiro.',
    fieldNames: ['regionUfs', 'regionCities'],
    Fields: RegionFields,
  },
  {
    title: 'Suas preferências',
    description:
      'Opcionais. Elas entram na nota de cada licitação e não escondem nenhuma.',
    fieldNames: ['valueMin', 'valueMax', 'modalities'],
    Fields: PreferenceFields,
  },
];
