import type { Sector } from './sector';

/** Clothing and protective equipment. */
export const APPAREL: Sector = {
  synonyms: `
    uniforme, fardamento, farda
    vestuário, roupa, vestimenta
    EPI, equipamento de proteção individual
    EPC, equipamento de proteção coletiva
    óculos de proteção, óculos de segurança
    protetor auricular, protetor auditivo, abafador de ruído
    protetor facial, face shield
    botina, bota de segurança
    galocha, bota de borracha, bota de PVC
    colete balístico, colete à prova de balas
    colete refletivo, colete de sinalização
    N95, PFF2
    nitrílico, nitrilo, nitrila, nitrile
    nylon, náilon
    TNT, tecido não tecido
    chinelo, sandália de borracha`,
  categories: {
    EPI: `botina, capacete de segurança, protetor auricular, óculos de
      proteção, luva de raspa, luva de vaqueta, luva de segurança, cinto
      paraquedista, protetor facial, calçado de segurança`,
    uniforme: 'camisa de uniforme, blusa de uniforme, calça de uniforme, scrub',
    'uniforme escolar':
      'uniforme aluno, uniforme estudante, camiseta escolar, vestuário escolar',
    vestuário: 'uniforme, camiseta, camisa, calça, bermuda, jaqueta, agasalho',
    calçado: 'sapato, tênis, botina, coturno, sandália, chinelo, galocha',
    agasalho: 'moletom, casaco',
    bota: 'botina, coturno',
    aviamento: 'linha de costura, zíper, viés',
  },
  compounds: 'bota de unna, tênis de mesa, camisa de cilindro',
};
