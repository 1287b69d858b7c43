import type { Sector } from './sector';

export const SECTORS: Sector[] = [
  {
    synonyms: [
      'município, prefeitura',
      'notebook, laptop, computador portátil',
      'material, produto, insumo, artigo',
    ],
    categories: { remédio: 'medicamento' },
    compounds: 'água sanitária, cadeira de rodas',
  },
];
