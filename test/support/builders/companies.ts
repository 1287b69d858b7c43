import type { CompanyProfile } from '@tender-finder/domain/companies';

export function buildCompanyProfile(
  overrides: Partial<CompanyProfile> = {},
): CompanyProfile {
  return {
    legalName: 'Limpa Bem Ltda',
    cnpj: '12ABC34501DE35',
    size: 'ME',
    uf: 'MG',
    city: 'Belo Horizonte',
    ibgeCityCode: '3106200',
    keywords: ['material de limpeza'],
    catalogCodes: [],
    regionUfs: [],
    regionCities: [],
    valueMin: null,
    valueMax: null,
    modalities: [],
    ...overrides,
  };
}
