import { z } from 'zod';
import { createTextSchema } from '../text';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const userNameSchema = createTextSchema(120).min(1, 'Informe seu nome');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'E-mail inválido')
  .check(z.email('E-mail inválido'));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use no máximo ${MAX_PASSWORD_LENGTH} caracteres`);

export const currentPasswordSchema = passwordSchema.min(1, 'Informe sua senha');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres`,
);

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s.-]/g, ''))
  .regex(
    new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
    `Digite os ${EMAIL_CODE_LENGTH} números do código`,
  );

export const userSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  email: z.string(),
  isEmailConfirmed: z.boolean(),
});
export type User = z.infer<typeof userSchema>;
