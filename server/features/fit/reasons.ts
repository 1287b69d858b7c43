import {
  FIT_PARTS,
  type FitPart,
  type FitReason,
} from '@tender-finder/domain/fit';
import { formatCount, formatNumber } from '@tender-finder/domain/numbers';
import { formatCity } from '@tender-finder/domain/places';
import { formatModality, type Tender } from '@tender-finder/domain/tenders';
import type { FitProfile } from './fit-profile';
import { MAX_POINTS } from './formula-sql';
import type { ScoredTender } from './score-tenders';

interface ReasonInput {
  profile: FitProfile;
  tender: Tender;
  scored: ScoredTender;
  itemCount: number;
  matchedItemCount: number;
  matchedKeywordCount: number;
}

function describeProducts({
  profile: { keywords },
  scored,
  itemCount,
  matchedItemCount,
  matchedKeywordCount,
}: ReasonInput): string {
  if (keywords.length === 0) return 'Seu perfil ainda não diz o que você vende';
  if (matchedKeywordCount === 0)
    return 'Nem o objeto nem os itens pedem o que você vende';
  if (matchedItemCount === 0) return 'O objeto pede o que você vende';
  if (scored.hasMoreKeywordPoints) {
    return matchedKeywordCount === keywords.length
      ? 'Pede tudo o que você vende'
      : `Pede ${matchedKeywordCount} dos seus ${keywords.length} produtos`;
  }
  if (itemCount === 1) return 'O único item tem palavra-chave sua';
  return `Palavras-chave em ${formatNumber(matchedItemCount)} de ${formatNumber(itemCount)} itens`;
}

function describeRegion({ profile, tender, scored }: ReasonInput): string {
  const { regionUfs, regionCities } = profile.company;
  if (regionUfs.length + regionCities.length === 0)
    return 'Você atende todo o Brasil';
  const location = formatCity({ name: tender.city, uf: tender.uf });
  if (!location) return 'O órgão não informou o local';
  return `${location} está ${scored.region > 0 ? 'nas' : 'fora das'} suas regiões`;
}

function describeValue({ profile, tender, scored }: ReasonInput): string {
  const { valueMin, valueMax } = profile.company;
  if (valueMin === null && valueMax === null)
    return 'Você aceita qualquer valor';
  if (tender.estimatedValue === null) return 'O órgão não divulgou o valor';
  return `${scored.value > 0 ? 'Dentro' : 'Fora'} da sua faixa`;
}

function describeModality({ profile, tender, scored }: ReasonInput): string {
  if (profile.company.modalities.length === 0)
    return 'Você aceita qualquer modalidade';
  const verb = scored.modality > 0 ? 'está' : 'não está';
  return `${formatModality(tender)} ${verb} entre as suas preferidas`;
}

function describeDocuments({ profile, tender }: ReasonInput): string {
  const redItemCount = profile.countRedItems(tender.controlNumber);
  return redItemCount === 0
    ? 'Nenhuma pendência no checklist'
    : `${formatCount(redItemCount, 'pendência', 'pendências')} no checklist`;
}

const DESCRIBERS: Record<FitPart, (input: ReasonInput) => string> = {
  products: describeProducts,
  region: describeRegion,
  value: describeValue,
  modality: describeModality,
  documents: describeDocuments,
};

export function listReasons(input: ReasonInput): FitReason[] {
  return FIT_PARTS.map((part) => ({
    part,
    points: input.scored[part],
    maxPoints: MAX_POINTS[part],
    text: DESCRIBERS[part](input),
  }));
}
