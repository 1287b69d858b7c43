import { cnpj } from 'cpf-cnpj-validator';
import { z } from 'zod';

/** Letters are part of a CNPJ since July 2026, so only separators are removed. */
export function normalizeCnpj(text: string): string {
  return text.replace(/[./\s-]/g, '').toUpperCase();
}

export function isValidCnpj(text: string): boolean {
  return cnpj.isValid(normalizeCnpj(text), true);
}

/** `12.ABC.345/01DE-35`. Text that is not 14 characters long is unchanged. */
export function formatCnpj(normalizedCnpj: string): string {
  return normalizedCnpj.replace(
    /^(\w{2})(\w{3})(\w{3})(\w{4})(\w{2})$/,
    '$1.$2.$3/$4-$5',
  );
}

export const cnpjSchema = z
  .string()
  .overwrite(normalizeCnpj)
  .refine(isValidCnpj, 'CNPJ inválido');
