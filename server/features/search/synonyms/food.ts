import type { Sector } from './sector';

export const FOOD: Sector = {
  synonyms: `
    merenda, merenda escolar, alimentação escolar, PNAE
    alimento, gênero alimentício, produto alimentício, gênero de alimentação
    hortifruti, hortifrutigranjeiro, hortigranjeiro, hortifrutícola, FLV
    cesta básica, cesta de alimentos, cesta alimentícia
    cesta de natal, cesta natalina, kit natalino
    buffet, bufê, bufett, catering
    coffee break, coffeebreak, coffe break, cofee break
    marmita, marmitex, quentinha
    vale alimentação, auxílio alimentação, cartão alimentação, ticket alimentação, tíquete alimentação
    vale refeição, auxílio refeição, cartão refeição, ticket refeição
    biscoito, bolacha
    mandioca, aipim, macaxeira
    abóbora, jerimum
    tangerina, mexerica, bergamota, ponkan, poncã
    açúcar cristal, açúcar cristalizado
    muçarela, mussarela, mozarela, mozzarella
    colorau, colorífico
    ketchup, catchup
    maisena, maizena
    açafrão, cúrcuma
    pão francês, pão de sal, pão careca
    cachorro quente, hot dog
    carne bovina, carne de boi, carne de gado, carne vermelha
    carne suína, carne de porco
    frango, carne de frango, carne de ave
    peixe, pescado
    salgado, salgadinho
    panetone, panettone
    laticínio, produto lácteo, derivado de leite
    panificação, padaria, panificado
    tempero, condimento
    achocolatado, alimento achocolatado
    água mineral, água potável envasada, água adicionada de sais
    merendeira, cozinheira escolar`,
  categories: {
    merenda: `alimento merenda, alimento escola, alimento escolar, alimento
      aluno, alimento creche, alimento colégio, alimento ensino, alimento
      educação, alimento estudante, refeição escolar`,
    'vale alimentação': `gerenciamento de vale alimentação, gestão de vale
      alimentação, administração de vale alimentação`,
    'vale refeição': `gerenciamento de vale refeição, gestão de vale refeição,
      administração de vale refeição`,
    comida: 'alimento, refeição, lanche',
    alimento: `hortifruti, carne, laticínio, panificação, cesta básica, arroz,
      feijão, açúcar, macarrão, farinha, biscoito, fubá, margarina, óleo de
      soja, azeite, tempero, achocolatado, polpa de fruta, ovo`,
    hortifruti: 'fruta, legume, verdura, hortaliça',
    fruta: `banana, laranja, mamão, melancia, melão, abacaxi, uva, goiaba,
      tangerina, maracujá, morango, abacate, limão`,
    legume: `batata, cenoura, beterraba, chuchu, abóbora, abobrinha, tomate,
      cebola, pimentão, pepino, mandioca, inhame, berinjela, quiabo, vagem`,
    verdura: 'alface, couve, repolho, brócolis, acelga, rúcula, espinafre',
    hortaliça: 'verdura, legume',
    carne: `carne bovina, carne suína, frango, acém, patinho, alcatra, coxão,
      pernil, charque, bisteca, picanha`,
    'carne bovina':
      'carne moída, acém, patinho, alcatra, coxão, charque, picanha, músculo bovino',
    frango:
      'peito de frango, coxa de frango, sobrecoxa, filé de frango, sassami',
    peixe: 'filé de peixe, filé de tilápia, filé de merluza, tilápia, merluza',
    embutido: 'salsicha, linguiça, mortadela, presunto, apresuntado, salame',
    laticínio: 'leite, queijo, iogurte, manteiga, requeijão, bebida láctea',
    queijo: 'muçarela',
    panificação: 'pão, bolo, rosca doce, broa, pão de queijo',
    salgado: 'coxinha frita, pastel, empada, esfirra, quibe, risole',
    suco: 'néctar, refresco',
    sorvete: 'picolé',
    café: 'pó de café',
    bebida: 'suco, refrigerante, água mineral',
    tempero: 'colorau, orégano, açafrão, cominho, pimenta do reino, louro',
    maisena: 'amido de milho',
    buffet: 'coffee break, coquetel, brunch, alimentação evento',
    refeição:
      'marmita, almoço, jantar, self service, alimentação pronta, alimentação preparada',
    restaurante: 'refeição',
    lanche: 'sanduíche, coffee break',
  },
  compounds: `água sanitária, água oxigenada, água destilada, água
    bidestilada, água deionizada, água para injeção, água de coco, água raz,
    leite de coco, leite condensado, leite de magnésia, pão de queijo, café da
    manhã, sal de reidratação, ovo de páscoa, batata palha, manteiga de cacau`,
};
