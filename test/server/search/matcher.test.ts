import { describe, expect, it } from 'vitest';
import {
  addExclusions,
  analyzeTender,
  compileCatalogCode,
  compileKeyword,
  createKeywordIndex,
  matchKeyword,
  parseExclusions,
} from '../../../server/features/search';
import { SECTORS } from '../../../server/features/search/synonyms';

function isItemMatch(query: string, description: string) {
  const tender = analyzeTender({ object: '', items: [{ description }] });
  return matchKeyword(compileKeyword(query), tender) !== undefined;
}

function isObjectMatch(query: string, object: string) {
  return (
    matchKeyword(
      compileKeyword(query),
      analyzeTender({ object, items: [] }),
    ) !== undefined
  );
}

describe('spelling', () => {
  it.each([
    ['botões', 'BOTAO'],
    ['pães', 'Pão'],
    ['aventais', 'Avental'],
    ['pincéis', 'Pincel'],
    ['lençóis', 'Lençol'],
    ['refis', 'Refil'],
    ['álcoois', 'Álcool'],
    ['embalagens', 'Embalagem'],
    ['extintores', 'Extintor'],
    ['gases', 'Gás'],
    ['gazes', 'Gaze'],
    ['árvores', 'Árvore'],
    ['softwares', 'Software'],
    ['rádios portáteis', 'Rádio portátil'],
    ['lona plástica', 'Lona, material: plástico'],
  ])('joins %s with %s', (query, description) => {
    expect(isItemMatch(query, description)).toBe(true);
  });

  it.each([
    ['porta', 'Portaria'],
    ['bolo', 'Bola'],
    ['mesa', 'Meses'],
    ['calçado', 'Calçada'],
    ['médico', 'Medicamento'],
  ])('keeps %s apart from %s', (query, description) => {
    expect(isItemMatch(query, description)).toBe(false);
  });

  it.each([
    ['seringa 10ml', 'Seringa 10 ML'],
    ['cabo 2,5mm²', 'Cabo 1x2.50 mm'],
    ['split 12000 btu', 'Ar condicionado 12.000 BTUs'],
    ['split 12 mil btus', 'Ar condicionado 12.000 BTUs'],
    ['arroz 5kg', 'Arroz, pacote de 05 quilos'],
    ['detergente 0,5 l', 'Detergente 500ml'],
    ['agulha 25x7', 'Agulha 25 X 07 mm'],
    ['pneu 175/70R13', 'Pneu 175/70 R 13'],
    ['pneu 175/70 r13', 'Pneu 175 x 70 aro 13'],
    ['máscara pff2', 'Máscara PFF-2'],
    ['papel a4', 'Papel A-4'],
    ['atadura 15 cm', 'Atadura 15cmx1,80m'],
    ['tv 55 polegadas', 'Televisor 55"'],
    ['10ml seringa', 'Seringa, capacidade: 10 ml'],
  ])('reads the measure of "%s" in "%s"', (query, description) => {
    expect(isItemMatch(query, description)).toBe(true);
  });
});

describe('filler', () => {
  it.each([
    'quem está comprando bebedouro?',
    'escola precisa de bebedouros',
    'pregão eletrônico para aquisição de bebedouros novos 2027',
    'registro de preços de bebedouro',
    'aquisição de bebedouros para atender as escolas',
    'quero vender bebedouro para o governo federal',
  ])('reads "%s" as the product alone', (query) => {
    expect(compileKeyword(query).clauses).toEqual(
      compileKeyword('bebedouro').clauses,
    );
  });
});

describe('what an item buys', () => {
  it.each([
    ['porta', 'Lote 1 - 0012781 - Porta de madeira'],
    ['porta agulha', 'Porta-agulhas Mayo 14 cm'],
    ['banana', 'Fruta in natura, tipo: banana prata'],
    ['metformina', 'Cloridrato de metformina 850 mg'],
    ['janela', 'Fornecimento e instalação de janela'],
    ['avental', 'Materiais para radiologia - avental de chumbo'],
    ['registro', 'Registro de gaveta'],
    ['DPS', 'Dispositivo de proteção contra surtos (DPS)'],
    ['leite sem lactose', 'Leite UHT zero lactose'],
    ['luva sem pó', 'Luva de látex, isenta de pó'],
    ['manutenção de gerador', 'Gerador - Manutenção preventiva'],
    ['cadeira', 'Mesa e cadeira infantil'],
    ['split', 'Central de ar condicionado'],
    ['autoclave 50l', 'Autoclave 50LAutoclave 50L'],
  ])('finds "%s" in "%s"', (query, description) => {
    expect(isItemMatch(query, description)).toBe(true);
  });

  it.each([
    ['roçadeira', 'Fio de nylon p/ roçadeira'],
    ['fogão', 'Registro para fogão'],
    ['bolo', 'Forma de bolo'],
    [
      'pão francês',
      'Pão de forma: farinha, açúcar, fermento, leite, ovos, óleo e sal',
    ],
    ['porta', 'Porta agulha'],
    ['agulha', 'Porta agulha'],
    ['água', 'Água sanitária'],
    ['gelo', 'Máquina de gelo'],
    ['cabelo', 'Máquina cortar cabelo'],
    ['locação de carro', 'Locação de carro de som'],
    ['EPI', 'Protetor solar facial'],
    ['água sem gás', 'Água com gás'],
    ['cadeira de rodas', 'Cadeira com rodas'],
    ['cadeira giratória', 'Cadeira de rodas, rodas dianteiras giratórias'],
    ['luva látex', 'Luva de vinil, isenta de látex'],
    ['gerador', 'Gerador - Manutenção preventiva'],
  ])('does not find "%s" in "%s"', (query, description) => {
    expect(isItemMatch(query, description)).toBe(false);
  });
});

describe('what an object buys', () => {
  it.each([
    [
      'pneu',
      '[Portal] - Registro de preços para futura e eventual aquisição de pneus',
    ],
    ['bebedouro', 'Aquisição de ventiladores, climatizadores e bebedouros'],
    ['mel', 'Credenciamento de produtores rurais para o fornecimento de mel'],
    ['pintura', 'Serviços de manutenção de telhados e pintura'],
    ['limpeza', 'Prestação de serviços, sob demanda, de limpeza'],
    [
      'portaria',
      'Serviços com dedicação de mão de obra, para os postos de garçom e porteiro',
    ],
    ['lavanderia hospitalar', 'Serviço de lavanderia para o hospital'],
  ])('finds "%s" in "%s"', (query, object) => {
    expect(isObjectMatch(query, object)).toBe(true);
  });

  it.each([
    ['ambulância', 'Contratação de seguro de caminhões e ambulâncias'],
    ['trator', 'Aquisição de peças para caminhões e tratores'],
    ['peça', 'Manutenção de elevadores, com fornecimento de peças'],
    ['portaria', 'Aquisição de insumos (Portaria GM/MS nº 7.474/2025)'],
    ['limpeza predial', 'Aquisição de materiais de limpeza e conservação'],
    [
      'material esportivo',
      'Aquisição de materiais para a Secretaria de Esporte',
    ],
    ['serviço de pintura', 'Aquisição de material de pintura'],
  ])('does not find "%s" in "%s"', (query, object) => {
    expect(isObjectMatch(query, object)).toBe(false);
  });
});

describe('a vehicle listed as an item', () => {
  const isVehicleMatch = (object: string) =>
    matchKeyword(
      compileKeyword('ônibus'),
      analyzeTender({ object, items: [{ description: 'Ônibus, 44 lugares' }] }),
    ) !== undefined;

  it('is not bought by a tender for insurance', () => {
    expect(isVehicleMatch('Cobertura de seguro da frota')).toBe(false);
  });

  it('is bought by a tender for vehicles and their insurance', () => {
    expect(isVehicleMatch('Aquisição de veículos e seguro')).toBe(true);
  });
});

describe('synonym table', () => {
  it('joins every phrase of a group to every other', () => {
    const groups = SECTORS.flatMap(({ synonyms }) =>
      synonyms.trim().split('\n'),
    ).map((line) => line.split(','));

    const unmatchedPairs = groups
      .flatMap((phrases) =>
        phrases.flatMap((query) => phrases.map((text) => [query, text])),
      )
      // Filler and measures are never a product by themselves.
      .filter(
        ([query, text]) =>
          compileKeyword(query).clauses.length > 0 && !/^\s*\d/.test(text),
      )
      .filter(([query, text]) => !isItemMatch(query, text));

    expect(unmatchedPairs).toEqual([]);
  });

  it('leads from every category to each of its members', () => {
    const unmatchedPairs = SECTORS.flatMap(({ categories }) =>
      Object.entries(categories),
    )
      .flatMap(([name, members]) =>
        members.split(',').map((member) => [name, member.replace(/\s+/g, ' ')]),
      )
      .filter(([name, member]) => !isItemMatch(name, member));

    expect(unmatchedPairs).toEqual([]);
  });

  it('does not lead from a member to its category', () => {
    expect(isObjectMatch('gasolina', 'Aquisição de combustível')).toBe(false);
  });
});

describe('keywords', () => {
  const tender = analyzeTender({
    object: 'Aquisição de cadeiras',
    items: [
      { description: 'Mesa redonda', catalogCode: '150001' },
      { description: 'Cadeira plástica' },
      { description: 'Cadeira fixa' },
    ],
  });

  it('reports the object and the items that match', () => {
    expect(matchKeyword(compileKeyword('cadeira'), tender)).toEqual({
      isObjectMatch: true,
      itemIndexes: [1, 2],
    });
  });

  it('leaves out the items that have an excluded word', () => {
    expect(
      matchKeyword(
        addExclusions(compileKeyword('cadeira'), parseExclusions(['plástico'])),
        tender,
      )?.itemIndexes,
    ).toEqual([2]);
  });

  it('matches a catalogue code on the item that carries it', () => {
    expect(
      matchKeyword(compileCatalogCode('150001', undefined), tender)
        ?.itemIndexes,
    ).toEqual([0]);
  });

  it('matches a catalogue code by its name', () => {
    expect(
      matchKeyword(compileCatalogCode('99', 'CADEIRA FIXA'), tender)
        ?.itemIndexes,
    ).toEqual([2]);
  });

  it('matches nothing for a keyword that is only filler', () => {
    expect(matchKeyword(compileKeyword('aquisição'), tender)).toBeUndefined();
  });

  it('finds the matching keywords among many', () => {
    const keywords = ['pneu', 'redonda mesa', 'mesa fixa'].map((text) =>
      compileKeyword(text),
    );

    const matches = createKeywordIndex(keywords).matchTender(tender);

    expect([...matches.keys()]).toEqual([keywords[1]]);
  });
});
