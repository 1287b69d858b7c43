/** The name that users see. */
export const PRODUCT_NAME = 'Edital à Vista';

/** Google Play requires both statements of an app that shows government information. */
export const SOURCE_DISCLAIMER =
  'Dados do Portal Nacional de Contratações Públicas (PNCP). Este aplicativo não é oficial nem representa o governo.';
