import type { Sector } from './sector';

/** Events, sport, education, professional services and the words of every notice. */
export const SERVICES: Sector = {
  synonyms: `
    material, produto, insumo, artigo, suprimento
    município, prefeitura
    equipamento, equip
    manutenção, conserto
    sonorização, locação de som, serviço de som
    carro de som, propaganda volante, som volante
    banheiro químico, sanitário químico, cabine sanitária
    show, apresentação artística, apresentação musical, atração musical
    fogos de artifício, show pirotécnico, pirotecnia, queima de fogos
    decoração de natal, decoração natalina, ornamentação natalina, enfeite natalino, enfeite de natal
    organização de evento, produção de evento, promoção de evento
    playground, parque infantil, parquinho
    academia ao ar livre, academia da terceira idade
    material esportivo, material desportivo, material de esporte
    grama sintética, gramado sintético, grama artificial
    vôlei, voleibol
    basquete, basquetebol
    futsal, futebol de salão
    halter, haltere
    quimono, kimono
    material pedagógico, material didático, material educativo
    treinamento, capacitação
    consultoria, assessoria
    contabilidade, contábil
    advocacia, advogado, advocatício, assessoria jurídica
    publicidade, propaganda, agência de publicidade
    publicidade legal, publicação de atos oficiais, publicação legal
    rede social, mídia social
    filmagem, produção de vídeo, produção audiovisual
    fotografia, fotógrafo, cobertura fotográfica
    intérprete de libras, tradutor de libras, tradução de libras, interpretação de libras
    concurso público, organização de concurso, banca examinadora
    estagiário, agente de integração, programa de estágio
    digitalização de documento, GED, gestão eletrônica de documento
    serviço bancário, instituição financeira, instituição bancária
    REURB, regularização fundiária
    PGR, programa de gerenciamento de riscos
    PCMSO, programa de controle médico`,
  categories: {
    'instrumento musical': `violão, violino, guitarra, flauta, clarinete,
      saxofone, trompete, trombone, pandeiro, teclado musical, bumbo, ukulele,
      cavaquinho, instrumento de percussão, instrumento de sopro`,
    'material esportivo': `bola de futebol, bola de futsal, bola de vôlei, bola
      de basquete, bola de handebol, rede de vôlei, rede de futsal, chuteira`,
    'estrutura para evento':
      'palco, locação de tenda, arquibancada, banheiro químico',
    evento:
      'organização de evento, estrutura para evento, sonorização, cerimonial',
    sonorização: 'locação de sonorização',
    premiação: 'troféu, medalha',
    brinde:
      'chaveiro personalizado, caneca personalizada, caneta personalizada, squeeze personalizado, ecobag',
    brinquedo:
      'boneca, quebra-cabeça, carrinho de brinquedo, jogo de memória, bloco de montar',
    tenda: 'gazebo, locação de tenda',
    palco: 'locação de palco, montagem de palco',
    'banheiro químico': 'locação de banheiro químico',
    'brinquedo inflável': 'locação de brinquedo inflável',
    'painel de LED': 'locação de painel de LED, telão',
    livro: 'acervo bibliográfico, material bibliográfico, obra literária',
    treinamento: 'curso, palestra, workshop',
    curso: 'treinamento',
    marketing: 'publicidade, gestão de rede social',
    'segurança do trabalho': 'PGR, LTCAT, PCMSO, medicina do trabalho',
  },
  compounds: 'grama sintética, rede social, bola de algodão',
};
