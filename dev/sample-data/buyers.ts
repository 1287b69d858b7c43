import { getMunicipalities } from '@brazilian-utils/brazilian-utils';
import { type Uf, UFS } from '@tender-finder/domain/places';
import { foldText } from '@tender-finder/domain/text';
import { cnpj } from 'cpf-cnpj-validator';
import type { Random } from './random';

/** Each state's capital and its relative share of tenders. */
const STATE_PROFILES: Record<Uf, [capitalName: string, weight: number]> = {
  AC: ['Rio Branco', 1],
  AL: ['Maceió', 2],
  AP: ['Macapá', 1],
  AM: ['Manaus', 2],
  BA: ['Salvador', 8],
  CE: ['Fortaleza', 6],
  DF: ['Brasília', 2],
  ES: ['Vitória', 3],
  GO: ['Goiânia', 5],
  MA: ['São Luís', 3],
  MT: ['Cuiabá', 3],
  MS: ['Campo Grande', 3],
  MG: ['Belo Horizonte', 15],
  PA: ['Belém', 4],
  PB: ['João Pessoa', 3],
  PR: ['Curitiba', 9],
  PE: ['Recife', 4],
  PI: ['Teresina', 2],
  RJ: ['Rio de Janeiro', 7],
  RN: ['Natal', 3],
  RS: ['Porto Alegre', 9],
  RO: ['Porto Velho', 1],
  RR: ['Boa Vista', 1],
  SC: ['Florianópolis', 7],
  SP: ['São Paulo', 22],
  SE: ['Aracaju', 2],
  TO: ['Palmas', 2],
};

const LARGE_CITY_NAMES = [
  'Anápolis',
  'Campina Grande',
  'Campinas',
  'Caruaru',
  'Caxias do Sul',
  'Contagem',
  'Feira de Santana',
  'Guarulhos',
  'Joinville',
  'Juiz de Fora',
  'Londrina',
  'Niterói',
  'Ribeirão Preto',
  'Uberlândia',
];
const LARGE_CITY_SHARE = 0.4;

const STATES = UFS.map((uf) => {
  const [capitalName, weight] = STATE_PROFILES[uf];
  const cities = getMunicipalities(uf);
  const largeCities = cities.filter(
    ({ name }) => name === capitalName || LARGE_CITY_NAMES.includes(name),
  );
  return { uf, weight, cities, largeCities };
});

/** `branch` makes a body's CNPJ differ from those of the city's other bodies. */
const CITY_HALL = { branch: '0001', namePrefix: 'Município de' };
const HEALTH_FUND = {
  branch: '0002',
  namePrefix: 'Fundo Municipal de Saúde de',
};
const EDUCATION_FUND = {
  branch: '0003',
  namePrefix: 'Fundo Municipal de Educação de',
};
const FUND_BY_DEPARTMENT: Record<string, typeof CITY_HALL> = {
  Saúde: HEALTH_FUND,
  Educação: EDUCATION_FUND,
};

/** Appends the two check digits to the first 12 characters of a CNPJ. */
export function completeCnpj(base: string): string {
  const withFirstDigit = `${base}${cnpj.verifierDigit(base)}`;
  return `${withFirstDigit}${cnpj.verifierDigit(withFirstDigit)}`;
}

/** A body of a real municipality, with an invented CNPJ that never varies. */
export function pickBuyer(random: Random, department: string) {
  const { uf, cities, largeCities } = random.pickWeighted(STATES);
  const city = random.pickOne(
    random.nextBoolean(LARGE_CITY_SHARE) ? largeCities : cities,
  );
  const body = random.pickOne([
    CITY_HALL,
    FUND_BY_DEPARTMENT[department] ?? CITY_HALL,
  ]);
  return {
    orgaoEntidade: {
      cnpj: completeCnpj(`9${city.code}${body.branch}`),
      razaoSocial: foldText(`${body.namePrefix} ${city.name}`).toUpperCase(),
    },
    unidadeOrgao: {
      nomeUnidade: `Secretaria Municipal de ${department}`,
      ufSigla: uf,
      municipioNome: city.name,
      codigoIbge: String(city.code),
    },
  };
}

export type SampleBuyer = ReturnType<typeof pickBuyer>;
