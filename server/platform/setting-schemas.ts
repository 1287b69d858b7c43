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

export const httpUrlSchema = requiredText.pipe(z.url({ protocol: /^https?$/ }));

export const commaSeparatedListSchema = requiredText.transform((text) =>
  text.split(',').map((element) => element.trim()),
);
