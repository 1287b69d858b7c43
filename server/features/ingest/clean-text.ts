import { decodeHTMLStrict } from 'entities';

// Only known tag names: descriptions also hold text such as "<15 X 9,5 X 6>".
const INLINE_TAG =
  /<\/?(?:a|b|i|u|em|font|span|strong|sub|sup)(?:\s+[\w-]+=[^<>]*)?\s*>/gi;
const BLOCK_TAG =
  /<\/?(?:p|o:p|br|hr|div|h[1-6]|[ou]l|li|img|table|t[rdh]|tbody|thead|col|colgroup)(?:\s+[\w-]+=[^<>]*)?\s*\/?>/gi;
const ZERO_WIDTH_CHARACTER = /\p{Cf}/gu;
// Control, private-use and unpaired surrogate characters count as white space,
// as does `_x000D_`, which is a line break copied from a spreadsheet.
const WHITE_SPACE = /(?:[\s\p{Cc}\p{Co}\p{Cs}]|_x000D_)+/gu;
const LEADING_DOMAIN_NAME = /^([\w-]+\.)+[a-z]{2,}([:/?]|$)/i;

/** Turns what a buyer pasted from a web page or a PDF into one plain line. */
export function cleanSourceText(text: string): string {
  return decodeHTMLStrict(text)
    .replace(INLINE_TAG, '')
    .replace(BLOCK_TAG, ' ')
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(WHITE_SPACE, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns null unless `link` is a web address. Buyers often omit the scheme. */
export function cleanSourceLink(link: string): string | null {
  const trimmedLink = link.trim();
  const address = LEADING_DOMAIN_NAME.test(trimmedLink)
    ? `https://${trimmedLink}`
    : trimmedLink;
  if (!URL.canParse(address)) return null;
  const { protocol, hostname, username, href } = new URL(address);
  const isWebAddress =
    /^https?:$/.test(protocol) && hostname.includes('.') && username === '';
  return isWebAddress ? href : null;
}
