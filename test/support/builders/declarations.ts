import {
  type LegalDetails,
  legalDetailsEntity,
} from '@tender-finder/domain/declarations';

/** Everything that the legal representative's declarations need. */
export function buildLegalDetails(
  overrides: Partial<LegalDetails> = {},
): LegalDetails {
  return {
    ...legalDetailsEntity.defaults,
    street: 'Rua Exemplo',
    streetNumber: '120',
    district: 'Centro',
    postalCode: '30130010',
    representativeName: 'Representante de Teste',
    representativeCpf: '11144477735',
    representativeRole: 'Sócio-administrador',
    ...overrides,
  };
}

/** The same details as a user types them, by field label. */
export const TYPED_LEGAL_DETAILS = {
  Logradouro: 'Rua Exemplo',
  Número: '120',
  Bairro: 'Centro',
  CEP: '30.130-010',
  'Nome completo': 'Representante de Teste',
  Cargo: 'Sócio-administrador',
  CPF: '111.444.777-35',
};
