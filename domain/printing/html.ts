import { htmlEscape } from 'escape-goat';

/** Markup whose text has been escaped. Build it with `html`. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') return htmlEscape(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string and nests `Html` values. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
