import {
  formatCnpj,
  isValidCnpj,
  normalizeCnpj,
} from '@tender-finder/domain/companies';
import { z } from 'zod';
import { requiredText } from '../../platform/setting-schemas';

export const operatorSettingsSchema = z
  .object({
    OPERATOR_NAME: requiredText,
    OPERATOR_CNPJ: requiredText.refine(isValidCnpj, 'must be a valid CNPJ'),
    OPERATOR_ADDRESS: requiredText,
    OPERATOR_EMAIL: requiredText.pipe(z.email('must be an e-mail address')),
    OPERATOR_DATA_OFFICER: requiredText,
    OPERATOR_PROCESSORS: requiredText,
  })
  .transform((settings) => ({
    name: settings.OPERATOR_NAME,
    cnpj: formatCnpj(normalizeCnpj(settings.OPERATOR_CNPJ)),
    address: settings.OPERATOR_ADDRESS,
    email: settings.OPERATOR_EMAIL,
    dataOfficer: settings.OPERATOR_DATA_OFFICER,
    /** The hosting and mail providers, with their countries, in pt-BR. */
    processors: settings.OPERATOR_PROCESSORS,
  }));

/** The business that runs the service: the controller, in the LGPD's terms. */
export type Operator = z.output<typeof operatorSettingsSchema>;
