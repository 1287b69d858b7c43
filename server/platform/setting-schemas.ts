import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export const requiredText = z.string('is required');

/** Reports `message` instead of the parser's own error, which may quote a secret. */
export function createParsedTextSchema<Output>(
  parse: (text: string) => Output,
  message: string,
): z.ZodType<Output, string> {
  return requiredText.transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

export const jsonTextSchema = createParsedTextSchema(
  (text): unknown => JSON.parse(text),
  'must be JSON',
);

/** A one-line value may spell its line breaks as `\n`. */
export const privateKeySchema = createParsedTextSchema(
  (text) => createPrivateKey(text.replaceAll('\\n', '\n')),
  'must be a private key in PEM format',
);

/** Settings that are all absent, or valid together once any name starts with `prefix`. */
export function createOptionalGroupSchema<Output>(
  prefix: string,
  groupSchema: z.ZodType<Output>,
): z.ZodType<Output | undefined> {
  return z
    .record(z.string(), z.unknown())
    .transform((settings): unknown =>
      Object.keys(settings).some((name) => name.startsWith(prefix))
        ? settings
        : undefined,
    )
    .pipe(groupSchema.optional());
}
