import type { Sector } from './sector';

/** Stationery, printing, furniture, appliances and housewares. */
export const OFFICE: Sector = {
  synonyms: `
    material de expediente, material de escritório, papelaria
    sulfite, papel sulfite
    clipe, clip
    durex, fita adesiva transparente
    post-it, bloco adesivo, bloco autoadesivo
    marca texto, marcador de texto, destaca texto
    pincel atômico, marcador permanente
    lousa, quadro escolar
    lousa digital, lousa interativa, tela interativa, quadro interativo, display interativo
    fragmentadora, trituradora de papel, picotadora
    panfleto, folheto, flyer
    xerox, fotocópia, reprografia, cópia reprográfica
    mobiliário, mobília
    cadeira giratória, cadeira de rodinha, poltrona giratória
    guarda-roupa, roupeiro
    escrivaninha, birô, mesa de escritório, mesa de trabalho
    carteira escolar, conjunto escolar, conjunto aluno, cadeira universitária
    geladeira, refrigerador
    freezer, congelador
    micro-ondas, microondas, forno micro-ondas, forno microondas
    máquina de lavar, lavadora de roupa, máquina de lavar roupa
    lavadora de alta pressão, hidrolavadora
    televisão, televisor, TV, smart TV, smartv
    purificador de água, filtro purificador
    air fryer, fritadeira sem óleo, airfryer
    GLP, gás de cozinha, gás liquefeito de petróleo, gás liquefeito, botijão de gás, gás P13, gás P45, gás refino de petróleo
    13kg, P13
    45kg, P45
    inox, inoxidável
    pano de prato, pano de copa
    garrafa térmica, garrafa de café
    squeeze, garrafinha`,
  categories: {
    'material de expediente': `sulfite, papel A4, caneta esferográfica,
      grampeador de mesa, clipe papel, marca texto, pasta suspensa, post-it,
      corretivo líquido, perfurador de papel, caixa arquivo`,
    'material escolar': `kit escolar, caderno, lápis de cor, giz de cera,
      apontador, estojo escolar, massa de modelar, tinta guache`,
    'papel A4': 'sulfite A4',
    sulfite: 'papel A4 75g, papel A4 resma, papel ofício',
    gráfica: `material gráfico, impresso, panfleto, folder, cartaz, bloco de receituário,
      cartão de visita, impressão offset`,
    'comunicação visual':
      'banner, outdoor, adesivagem, plotagem, letreiro, placa de identificação',
    lousa: 'quadro branco, quadro negro, quadro verde',
    móveis: 'mobiliário',
    mobiliário: `armário, estante, gaveteiro, longarina, sofá, escrivaninha,
      cadeira giratória, cadeira fixa, mesa de reunião, guarda-roupa, carteira
      escolar, móveis planejados, móveis de escritório`,
    'móveis de escritório':
      'mobiliário de escritório, escrivaninha, cadeira giratória, gaveteiro, mesa de reunião',
    'mobiliário escolar':
      'carteira escolar, móveis escolares, mesa escolar, cadeira escolar',
    'móveis planejados':
      'marcenaria, móveis sob medida, mobiliário planejado, mobiliário sob medida',
    'cadeira de escritório':
      'cadeira giratória, cadeira secretária, cadeira presidente, cadeira executiva',
    longarina: 'cadeira longarina',
    eletrodoméstico: `geladeira, freezer, fogão, micro-ondas, liquidificador,
      batedeira, cafeteira, frigobar, máquina de lavar, sanduicheira`,
    fogão: 'cooktop',
    botijão: 'GLP, vasilhame de gás',
    gás: 'GLP',
    'utensílio de cozinha':
      'panela, frigideira, talher, assadeira, escumadeira',
    panela: 'caçarola, caldeirão',
    talher: 'garfo de mesa, colher de sopa, colher de mesa, faca de mesa',
    'roupa de cama':
      'lençol solteiro, lençol casal, fronha, cobertor, edredom, colcha',
    enxoval: 'roupa de cama, toalha de banho, rouparia, kit natalidade',
    cobertor: 'manta microfibra, manta casal, manta solteiro',
  },
  compounds: `cadeira de rodas, cadeira de banho, cadeira odontológica, mesa de
    som, mesa de áudio, mesa digitalizadora, mesa cirúrgica, cama elástica, banco de dados,
    banco de preços, banco de capacitor, banco de bateria, pasta de dente, pasta
    dental, pasta térmica, quadro de distribuição, quadro de comando,
    refrigerador de água, livro ata, livro de ponto, livro de protocolo`,
};
