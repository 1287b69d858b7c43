import {
  formatBuyerAndPlace,
  formatBuyerName,
  summarizeObject,
} from '@tender-finder/domain/tenders';
import { describe, expect, it } from 'vitest';

describe('summarizeObject', () => {
  it.each([
    '[Portal] - REGISTRO DE PREÇOS PARA FUTURA E EVENTUAL AQUISIÇÃO DE PNEUS NOVOS',
    'REGISTRO DE PRECO - PNEUS NOVOS',
    '1.1.\tConstitui objeto da presente licitação a aquisição de pneus novos.',
    'O objeto deste pregão é a escolha da proposta mais vantajosa para a compra de pneus novos',
    'Contratação de empresa(s) especializada(s) no fornecimento parcelado e contínuo de pneus novos',
    'Registro de preços, pelo período de 1 (um) ano, para aquisição de PNEUS NOVOS',
    'Credenciamento de pessoa jurídica ou física para fornecimento de pneus novos',
    'Futura e eventual (aquisição de pneus novos)',
  ])('drops the wording before the subject: %s', (object) => {
    expect(summarizeObject(object)).toBe('Pneus novos');
  });

  it.each([
    'Pneus novos, destinados a atender as demandas da frota',
    'PNEUS NOVOS PARA A SECRETARIA DE OBRAS',
    'Pneus novos, conforme o termo de referência',
    'Pneus novos, pelo período de 12 meses',
  ])('drops the wording after the subject: %s', (object) => {
    expect(summarizeObject(object)).toBe('Pneus novos');
  });

  it.each([
    'Registro de gaveta e torneiras',
    'Forma de bolo',
    'Sistema de ponto eletrônico',
    'Fornecimento e instalação de divisórias',
    'Locação de tratores com fornecimento de combustível',
    'Peças para motoniveladora',
    'Aquisição',
  ])('keeps a subject that resembles that wording: %s', (object) => {
    expect(summarizeObject(object)).toBe(object);
  });

  it.each([
    ['PAPEL A4 E EPIS PARA A UBS', 'Papel A4 e EPIs para a UBS'],
    ['GÁS GLP E TUBOS DE PVC, LOTE III', 'Gás GLP e tubos de PVC, lote III'],
    ['DIPIRONA 500 MG E VITAMINA C', 'Dipirona 500 mg e vitamina C'],
    ['BOMBAS E SUAS PEÇAS', 'Bombas e suas peças'],
    ['MATERIAL MÉDICO para o IFMS', 'Material médico para o IFMS'],
  ])('lower-cases all but the acronyms of %s', (object, expected) => {
    expect(summarizeObject(object)).toBe(expected);
  });

  it('truncates a very long object', () => {
    expect(summarizeObject('parafuso, '.repeat(500))).toMatch(/^.{120,139}…$/);
  });
});

describe('buyer names', () => {
  it.each([
    ['FUNDO MUNICIPAL DE SAUDE - FMS', 'Fundo Municipal de Saúde - FMS'],
    ['SERVICO DE AGUA E ESGOTO - SAEMA', 'Serviço de Água e Esgoto - SAEMA'],
    ['SECRETARIA DE EDUCACAO DO PARA', 'Secretaria de Educação do Pará'],
    ['FUNDACAO PARA O ENSINO', 'Fundação para o Ensino'],
    ['Prefeitura de Vila Exemplo', 'Prefeitura de Vila Exemplo'],
  ])('makes %s readable', (name, expected) => {
    expect(formatBuyerName(name)).toBe(expected);
  });

  it('takes accents from the city, and names it once', () => {
    const buyer = { buyerName: 'MUNICIPIO DE ARAXA', city: 'Araxá', uf: 'MG' };
    expect(formatBuyerAndPlace(buyer)).toBe('Município de Araxá · MG');
  });

  it('adds the city to a name that lacks it', () => {
    const buyer = { buyerName: 'FUNDO DE SAUDE', city: 'Araxá', uf: 'MG' };
    expect(formatBuyerAndPlace(buyer)).toBe('Fundo de Saúde · Araxá/MG');
  });

  it('omits a place that the source omits', () => {
    const buyer = { buyerName: 'FUNDO DE SAUDE', city: '', uf: '' };
    expect(formatBuyerAndPlace(buyer)).toBe('Fundo de Saúde');
  });
});
