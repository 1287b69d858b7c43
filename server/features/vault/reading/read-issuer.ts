import { STATE_NAMES, type Uf, UFS } from '@tender-finder/domain/places';
import { toTitleCase } from '@tender-finder/domain/tenders';
import { foldText } from '@tender-finder/domain/text';
import {
  type DocumentType,
  getDefaultIssuer,
} from '@tender-finder/domain/vault';

const UF_BY_NAME = new Map(UFS.map((uf) => [foldText(STATE_NAMES[uf]), uf]));
// Longest first, so that "mato grosso do sul" is tried before "mato grosso".
const STATE_NAME = new RegExp(
  `(?:^|\\bd[aeo] )(${[...UF_BY_NAME.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
);
const TOWN_NAME =
  /(?:prefeitura(?: municipal| do munic[ií]pio| da cidade)?|pref\. ?mun\.|munic[ií]pio) (d[aeo] \p{L}(?:[\p{L}' ]|(?<! )-){1,50}?) ?(?:$|[,./(–]| -|-\p{L}{2}$|\b(?:cnpj|estado|secretaria|certi))/imu;

function findUf(normalizedText: string): Uf | undefined {
  return UF_BY_NAME.get(STATE_NAME.exec(normalizedText)?.[1] ?? '');
}

/** `text` keeps the accents and line breaks that delimit a town's name. */
export function readIssuer(
  type: DocumentType,
  text: string,
  normalizedText: string,
): string | null {
  if (type === 'municipal_cnd') {
    const townName = TOWN_NAME.exec(text)?.[1];
    return townName
      ? toTitleCase(`PREFEITURA ${townName.toUpperCase()}`)
      : null;
  }
  const uf = findUf(normalizedText);
  const isStateAttorney = /^.{0,100}procuradoria/.test(normalizedText);
  if (type === 'state_cnd' && uf && isStateAttorney) return `PGE/${uf}`;
  return getDefaultIssuer(type, { uf }) ?? null;
}
