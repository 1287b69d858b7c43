import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Free text typed by a user: trimmed, bounded and storable. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use no máximo ${maxLength} caracteres`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'O texto contém um caractere inválido',
    );
}
