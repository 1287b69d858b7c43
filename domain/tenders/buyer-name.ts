import { formatCity } from '../places';
import { foldText } from '../text';
import { toTitleCase } from './letter-case';
import type { Tender } from './tender';

// Buyer names come from the CNPJ register, which has no accents.
const ACCENTED_WORDS = new Map(
  `AERONÁUTICA AGÊNCIA AGRÁRIA AGRÁRIO AGROPECUÁRIA ÁGUA ÁGUAS AMAPÁ AMAZÔNIA
  ASSISTÊNCIA AUTÔNOMO BÁSICA BÁSICO BRASÍLIA CÂMARA CEARÁ CIÊNCIA CIÊNCIAS
  CLÍNICAS COMÉRCIO CONSÓRCIO CRIANÇA ECONÔMICA ECONÔMICO EMERGÊNCIA EXÉRCITO
  FAMÍLIA GESTÃO GOIÁS INDÚSTRIA JUDICIÁRIO JUSTIÇA LOGÍSTICA MARANHÃO MÉDICA
  MÉDICO MÉDIO MINISTÉRIO MUNICÍPIO MUNICÍPIOS ORÇAMENTO PARAÍBA PARANÁ PECUÁRIA
  PENITENCIÁRIA PIAUÍ POLÍCIA PREVIDÊNCIA PÚBLICA PÚBLICAS PÚBLICO PÚBLICOS
  REGIÃO REPÚBLICA RODOVIÁRIA RONDÔNIA SÃO SAÚDE SEGURANÇA SERVIÇO SERVIÇOS
  SUPERINTENDÊNCIA TÉCNICA TECNOLÓGICA TRÂNSITO UNIÃO UNIVERSITÁRIO URGÊNCIA
  URGÊNCIAS`
    .split(/\s+/)
    .map((word) => [foldText(word), word]),
);

const TRAILING_ACRONYM = /\s[-–]\s?[A-Z/-]{2,10}$/;

function includesCity(name: string, city: string): boolean {
  const foldName = (text: string): string => foldText(text).replace(/\W/g, '');
  return foldName(name).includes(foldName(city));
}

function restoreAccents(name: string, city: string): string {
  const cityWords = includesCity(name, city)
    ? city.toUpperCase().split(/[\s'-]/)
    : [];
  return name
    .replace(/[A-ZÀ-Ü]{2,}/g, (word) => {
      const folded = foldText(word);
      return (
        cityWords.find((cityWord) => foldText(cityWord) === folded) ??
        ACCENTED_WORDS.get(folded) ??
        word.replace(/CAO$/, 'ÇÃO').replace(/COES$/, 'ÇÕES')
      );
    })
    .replace(/(?<= DO )PARA(?= )|\bPARA$/, 'PARÁ');
}

/** `MUNICIPIO DE ARAXA` becomes `Município de Araxá`, given the `city` of `Araxá`. */
export function formatBuyerName(buyerName: string, city = ''): string {
  const acronym = TRAILING_ACRONYM.exec(buyerName)?.[0] ?? '';
  const name = buyerName.slice(0, buyerName.length - acronym.length);
  return toTitleCase(restoreAccents(name, city)) + acronym;
}

/** `Município de Araxá · MG`, with the city when the name does not hold it. */
export function formatBuyerAndPlace({
  buyerName,
  city,
  uf,
}: Pick<Tender, 'buyerName' | 'city' | 'uf'>): string {
  const isCityNamed = includesCity(buyerName, city);
  const place = isCityNamed ? uf : formatCity({ name: city, uf });
  return [formatBuyerName(buyerName, city), place].filter(Boolean).join(' · ');
}
