import { z } from 'zod';

/** An exact decimal number as text, such as `48500.00`. Money is never a float. */
export type Decimal = string;

/** A non-negative decimal. */
export const decimalSchema = z
  .string()
  .regex(/^\d{1,24}(\.\d{1,10})?$/, 'Valor inválido');
