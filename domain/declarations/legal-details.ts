import { cpf } from 'cpf-cnpj-validator';
import { z } from 'zod';
import { defineEntity } from '../sync';
import { createTextSchema } from '../text';

export type Signer = 'representative' | 'technicalLead';

function removeSeparators(text: string): string {
  return text.replace(/[./\s-]/g, '');
}

/** `123.456.789-09` */
export function formatCpf(digits: string): string {
  return digits.replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4');
}

/** `30130-010` */
export function formatPostalCode(digits: string): string {
  return digits.replace(/^(\d{5})(\d{3})$/, '$1-$2');
}

/** A text field is empty until the user fills it. */
const legalDetailsSchema = z.object({
  street: createTextSchema(150),
  streetNumber: createTextSchema(20),
  complement: createTextSchema(80),
  district: createTextSchema(80),
  postalCode: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^(\d{8})?$/, 'O CEP tem 8 dígitos'),
  representativeName: createTextSchema(150),
  representativeCpf: z
    .string()
    .overwrite(removeSeparators)
    .refine((text) => text === '' || cpf.isValid(text, true), 'CPF inválido'),
  representativeRole: createTextSchema(80),
  representativeRg: createTextSchema(40),
  technicalLeadName: createTextSchema(150),
  technicalLeadRegistration: createTextSchema(60),
  employsApprentices: z.boolean(),
});
export type LegalDetails = z.infer<typeof legalDetailsSchema>;

/** What signed documents need beyond the company's profile. */
export const legalDetailsEntity = defineEntity({
  name: 'legalDetails',
  scopeKind: 'company',
  fieldsSchema: legalDetailsSchema,
  defaults: {
    street: '',
    streetNumber: '',
    complement: '',
    district: '',
    postalCode: '',
    representativeName: '',
    representativeCpf: '',
    representativeRole: '',
    representativeRg: '',
    technicalLeadName: '',
    technicalLeadRegistration: '',
    employsApprentices: false,
  },
  label: 'Endereço e representante',
  fieldLabels: {
    street: 'logradouro',
    streetNumber: 'número',
    complement: 'complemento',
    district: 'bairro',
    postalCode: 'CEP',
    representativeName: 'nome do representante',
    representativeCpf: 'CPF',
    representativeRole: 'cargo',
    representativeRg: 'RG',
    technicalLeadName: 'responsável técnico',
    technicalLeadRegistration: 'registro no conselho',
    employsApprentices: 'aprendizes',
  },
  typedFields: Object.keys(legalDetailsSchema.shape),
});

const ADDRESS_FIELDS = [
  'street',
  'streetNumber',
  'district',
  'postalCode',
] as const;

const SIGNER_FIELDS: Record<Signer, (keyof LegalDetails)[]> = {
  representative: [
    'representativeName',
    'representativeCpf',
    'representativeRole',
  ],
  technicalLead: ['technicalLeadName', 'technicalLeadRegistration'],
};

/** The empty fields that documents signed by `signers` cannot do without. */
export function listMissingDetails(
  details: LegalDetails,
  signers: readonly Signer[],
): (keyof LegalDetails)[] {
  const requiredFields = new Set([
    ...ADDRESS_FIELDS,
    ...signers.flatMap((signer) => SIGNER_FIELDS[signer]),
  ]);
  return [...requiredFields].filter((name) => details[name] === '');
}

export function createLegalDetailsInputSchema(
  signers: readonly Signer[],
): typeof legalDetailsSchema {
  return legalDetailsSchema.superRefine((details, context) => {
    for (const name of listMissingDetails(details, signers))
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'Preencha este campo',
      });
  });
}
