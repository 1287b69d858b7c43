import type { Sector } from './sector';

/** Vehicles, machinery, fuel, travel and farming. */
export const TRANSPORT: Sector = {
  synonyms: `
    automóvel, veículo de passeio, carro de passeio, veículo hatch, veículo sedan
    caminhonete, picape, pickup, camionete, pick-up
    motocicleta, moto
    micro-ônibus, microônibus
    caminhão pipa, carro pipa, caminhão tanque
    caminhão basculante, caminhão caçamba
    caminhão de lixo, caminhão compactador, caminhão coletor
    munck, guindauto
    motoniveladora, patrol, moto niveladora
    retroescavadeira, retro escavadeira
    pá carregadeira, carregadeira
    motosserra, motoserra, moto serra
    cortador de grama, máquina de cortar grama, aparador de grama
    locação, aluguel, alugar
    recapagem, recauchutagem, ressolagem, reforma de pneu
    aro, R
    diesel, óleo diesel
    ARLA, agente redutor líquido
    etanol, álcool combustível
    lubrificante automotivo, óleo de motor
    autopeça, auto peça, peça automotiva, peça de veículo
    manutenção de veículo, manutenção veicular, manutenção automotiva, manutenção de frota, oficina mecânica, conserto de carro
    lava jato, lava rápido, lavagem de veículo, lavagem automotiva, higienização de veículo
    funilaria, lanternagem
    gestão de frota, gerenciamento de frota
    seguro, cobertura de seguro, apólice de seguro, cobertura securitária
    seguro de veículo, seguro veicular, seguro automotivo, seguro de frota, seguro de automóvel, seguro de carro
    transporte escolar, transporte de aluno, transporte de estudante
    passagem aérea, bilhete aéreo
    agência de viagem, agenciamento de viagem
    hospedagem, hotel, diária de hotel
    barco, embarcação
    adubo, fertilizante
    agrotóxico, defensivo agrícola, pesticida
    ração, alimento para animais
    cão, cachorro, canino`,
  categories: {
    carro: 'automóvel, caminhonete, SUV, minivan, veículo leve',
    veículo:
      'automóvel, caminhonete, van, furgão, minivan, ambulância, ônibus, caminhão, viatura, SUV',
    'locação de carro': 'locação de veículo',
    ônibus: 'micro-ônibus',
    van: 'minivan',
    'máquina pesada':
      'retroescavadeira, motoniveladora, escavadeira, pá carregadeira, rolo compactador, trator de esteira',
    'implemento agrícola':
      'grade aradora, grade niveladora, arado, plantadeira, ensiladeira, carreta agrícola, distribuidor de calcário',
    'máquina agrícola':
      'trator, colheitadeira, implemento agrícola, patrulha mecanizada',
    'insumo agrícola': 'adubo, calcário, agrotóxico, substrato planta',
    agrotóxico: 'herbicida, fungicida, glifosato',
    combustível: 'gasolina, diesel, etanol, querosene de aviação',
    lubrificante:
      'óleo lubrificante, lubrificante automotivo, graxa, óleo hidráulico',
    autopeça:
      'pastilha de freio, amortecedor dianteiro, filtro de óleo, correia dentada, embreagem',
    borracharia: 'conserto de pneu, vulcanização',
    guincho: 'reboque de veículo, remoção de veículo',
    frete: 'transporte de carga, transporte de mudança',
    fretamento: 'locação de ônibus, locação de van, transporte de passageiro',
    'passagem aérea':
      'agência de viagem, agenciamento de passagem aérea, emissão de passagem aérea',
    'agência de viagem': 'passagem aérea',
    hospedagem: 'pousada',
    barco: 'lancha, bote, voadeira',
  },
  compounds: `carro de mão, carro de emergência, carro de curativo, carro maca,
    carro de limpeza, carro funcional, carro de carga, carro de transporte, carro
    coletor, carro de som, câmara de ar, vela de ignição, moto bomba, moto serra,
    moto poda, moto niveladora, pá carregadeira, rolo compactador, hospedagem de
    site, hospedagem em nuvem, moto esmeril, moto gerador`,
};
