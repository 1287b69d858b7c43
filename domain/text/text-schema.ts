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

/** A form field that may be left blank, which reads as null. */
export function createOptionalInputSchema<Output>(
  inputSchema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(inputSchema.nullable());
}
