import { z } from 'zod';

/** Path parameters of every route under `/v1/companies/:companyId`. */
export const companyParamsSchema = z.object({ companyId: z.uuid() });

/** A list in a query string, written as `uf=MG,SP` or `uf=MG&uf=SP`. */
export function createQueryListSchema<Element extends z.ZodType>(
  elementSchema: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[], z.input<Element>[]> {
  return z.preprocess(
    (value: z.input<Element>[]) =>
      String(value)
        .split(',')
        .map((element) => element.trim())
        .filter((element) => element !== ''),
    z.array(elementSchema).max(maxLength),
  );
}

/** A boolean in a query string: `true` or `false`. */
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);
