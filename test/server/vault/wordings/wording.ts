import type { CertificateReading } from '@tender-finder/domain/vault';

export const HOLDER_CNPJ = '12ABC34501DE35';
export const HOLDER = 'Empresa POSITIVA TESTE LTDA, CNPJ 12.ABC.345/01DE-35';

/** An invented, model-labelled certificate. Unless `expected` says otherwise, it is clean. */
export interface Wording {
  layout: string;
  text: string;
  expected: Partial<CertificateReading>;
}
