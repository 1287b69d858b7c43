import { completeCnpj } from './buyers';
import { SAMPLE_SECTORS, type SampleSector } from './catalog';
import { createRandom, type Random } from './random';

const SUPPLIERS_PER_SECTOR = 12;

const BRANDS = `Aroeira Buriti Cambará Carnaúba Copaíba Embaúba Guariroba Imbuia
  Ipê Jacarandá Jatobá Jequitibá Macaúba Mandacaru Pequi Peroba Sapucaia Tamboril
  Umbu Vinhático`.split(/\s+/);

const TRADES: Record<SampleSector['kind'], string[]> = {
  goods: ['Comercial', 'Distribuidora', 'Atacadista', 'Suprimentos'],
  services: ['Serviços', 'Soluções', 'Terceirizações'],
  works: ['Construtora', 'Engenharia', 'Empreiteira'],
};

function generateSuppliers(sector: SampleSector, sectorIndex: number) {
  const random = createRandom(`suppliers ${sector.name}`);
  return random
    .shuffleList(BRANDS)
    .slice(0, SUPPLIERS_PER_SECTOR)
    .map((brand, index) => ({
      cnpj: completeCnpj(`${99_000_000 + sectorIndex * 100 + index}0001`),
      name: `${brand} ${random.pickOne(TRADES[sector.kind])} Exemplo Ltda`.toUpperCase(),
      /** A few suppliers win most items. */
      weight: 1 / (index + 1),
      /** Its usual bid as a share of a product's typical price. */
      priceLevel: random.nextNumber(0.86, 1),
    }));
}

const SUPPLIERS_BY_SECTOR = new Map(
  SAMPLE_SECTORS.map((sector, index) => [
    sector.name,
    generateSuppliers(sector, index),
  ]),
);

/** An invented company, with a CNPJ that never varies. */
export function pickSupplier(random: Random, sectorName: string) {
  return random.pickWeighted(SUPPLIERS_BY_SECTOR.get(sectorName)!);
}
