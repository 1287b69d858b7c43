import type { Sector } from './sector';

/** Works, engineering, and building, electrical and plumbing supplies. */
export const CONSTRUCTION: Sector = {
  synonyms: `
    CBUQ, CAUQ, concreto betuminoso, concreto asfáltico, massa asfáltica, asfalto quente, asfalto usinado
    pavimentação asfáltica, asfaltamento
    recapeamento, recape
    tapa-buraco, remendo asfáltico
    paver, bloquete, piso intertravado, bloco intertravado, bloco sextavado
    meio-fio, guia de concreto
    manilha, tubo de concreto
    terraplenagem, terraplanagem
    brita, pedra britada, pedra brita
    vergalhão, aço CA-50, aço CA-60, ferro de construção
    concreto usinado, concreto pré-misturado
    drywall, gesso acartonado, dry wall
    compensado, madeirite
    água, dágua
    caixa d'água, reservatório de água
    vaso sanitário, bacia sanitária
    tubo, cano
    ACM, alumínio composto
    BGS, brita graduada
    TSD, tratamento superficial duplo
    PMF, pré-misturado a frio
    bomba d'água, motobomba, moto bomba
    poço artesiano, poço tubular, poço profundo, poço semiartesiano
    ETA, estação de tratamento de água
    ETE, estação de tratamento de esgoto
    PEAD, polietileno de alta densidade
    thinner, tíner, tiner
    broxa, brocha
    abraçadeira, braçadeira
    eletroduto, conduíte
    plugue, plug
    cabo flexível, fio flexível, cabo flex
    cabo elétrico, fio elétrico, condutor elétrico
    fotocélula, relé fotoelétrico, relé fotoeletrônico
    refletor, holofote
    energia solar, fotovoltaico, usina solar, energia fotovoltaica, usina fotovoltaica
    placa solar, painel solar, módulo fotovoltaico, painel fotovoltaico
    gerador, grupo gerador, motogerador, gerador de energia
    SPDA, proteção contra descargas atmosféricas
    sinalização viária, sinalização de trânsito
    semáforo, semafórico
    lombada, quebra-molas, redutor de velocidade
    topografia, levantamento topográfico, levantamento planialtimétrico
    carrinho de mão, carriola, carro de mão
    esmerilhadeira, lixadeira angular
    contêiner, container, contentor
    PPCI, projeto de prevenção contra incêndio, projeto de combate a incêndio
    encanador, bombeiro hidráulico
    serralheria, serralheiro
    marcenaria, marceneiro
    vidraçaria, vidraceiro
    casa popular, unidade habitacional, habitação popular`,
  categories: {
    asfalto:
      'CBUQ, pavimentação asfáltica, recapeamento, emulsão asfáltica, tapa-buraco',
    'cimento portland':
      'cimento CP, cimento CPII, cimento CPIII, cimento CPIV, cimento CPV, cimento 50kg',
    CBUQ: 'pavimentação CBUQ, recapeamento CBUQ',
    pavimentação: 'pavimentação asfáltica, recapeamento, calçamento',
    calçamento:
      'pavimentação paralelepípedo, pavimentação paver, pavimentação poliédrica',
    'material de construção':
      'cimento portland, cimento 50kg, areia, brita, tijolo, argamassa, telha, vergalhão, cal hidratada, bloco de concreto',
    'material elétrico':
      'cabo flexível, cabo elétrico, disjuntor, tomada, interruptor, eletroduto, lâmpada LED, fita isolante',
    'material hidráulico':
      'material hidrossanitário, tubo soldável, tubo esgoto, joelho PVC, torneira pia, sifão, registro de gaveta',
    'material de pintura':
      'tinta acrílica, tinta látex, esmalte sintético, massa corrida, rolo de pintura, trincha, thinner',
    tinta: 'esmalte sintético',
    madeira:
      'caibro, ripa, sarrafo, compensado, tábua de pinus, viga de madeira',
    ferramenta:
      'martelo, alicate universal, chave de fenda, serrote, furadeira, parafusadeira, esmerilhadeira, enxada, marreta',
    ferragem: 'dobradiça, fechadura, cadeado, prego',
    'cabo elétrico': 'cabo flexível, cabo de cobre, cabo PP',
    drywall: 'parede drywall, forro drywall, placa drywall, instalação drywall',
    'iluminação pública': 'luminária pública, fotocélula, braço de luminária',
    'energia solar': 'placa solar',
    'placa solar': 'energia solar',
    'sinalização viária':
      'sinalização horizontal, sinalização vertical, placa de trânsito, tachão, semáforo, tinta de demarcação viária',
    "bomba d'água": 'bomba submersa, bomba submersível, bomba centrífuga',
    'poço artesiano': 'perfuração de poço',
    saneamento:
      'esgotamento sanitário, rede de esgoto, abastecimento de água, ETA, ETE',
    drenagem: 'galeria pluvial, bueiro',
    obra: 'construção de prédio, reforma, ampliação, pavimentação, drenagem pluvial',
    'construção civil': 'obra',
    'projeto de engenharia':
      'projeto executivo, projeto básico, projeto arquitetônico, elaboração de projeto',
  },
  compounds: `massa corrida, massa asfáltica, massa acrílica, massa plástica,
    massa de modelar, manta asfáltica, luva soldável, luva de correr, luva de
    redução, luva de esgoto, luva roscável, luva de eletroduto, chave de fenda,
    cabo de enxada, cabo de madeira, colher de pedreiro, pé de cabra, vaso
    sanitário, caixa d'água, pó de pedra, ferro de passar, ferro de solda,
    areia higiênica, areia sanitária`,
};
