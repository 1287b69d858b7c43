import type { Sector } from './sector';

/** Cleaning, security, waste and the other services that keep a building running. */
export const FACILITIES: Sector = {
  synonyms: `
    limpeza predial, limpeza e conservação, limpeza e asseio, limpeza de prédio, faxina
    dedetização, desinsetização, detetização, dedetizadora, controle de pragas, controle de vetores, combate a pragas
    portaria, porteiro
    vigilante, vigia
    vigilância patrimonial, segurança patrimonial, segurança privada
    vigilância armada, segurança armada
    vigilância desarmada, segurança desarmada
    CFTV, videomonitoramento, circuito fechado, vídeo monitoramento, videovigilância
    vigilância eletrônica, segurança eletrônica, monitoramento eletrônico
    câmera de segurança, câmera de vigilância, câmera de monitoramento, câmera IP
    brigadista, bombeiro civil, brigada de incêndio
    copeiragem, copeira, copeiro
    jardinagem, jardineiro
    roçada, roçagem, corte de grama
    capina, capinação
    zeladoria, zelador
    terceirização, terceirizado, locação de mão de obra, cessão de mão de obra
    lavanderia, lavagem de roupa, lavagem de enxoval, processamento de roupa, processamento de enxoval
    lixo, resíduo
    lixo hospitalar, RSS, resíduo de serviço de saúde, resíduo de saúde, resíduo infectante
    lixeira, cesto de lixo, coletor de lixo, lata de lixo
    limpa fossa, limpeza de fossa, esgotamento de fossa, sucção de fossa
    limpeza de caixa d'água, limpeza de reservatório, higienização de reservatório
    manutenção predial, manutenção de prédio, manutenção de edificação, manutenção de imóvel
    ar condicionado, condicionador de ar, central de ar, arcondicionado, split
    material de limpeza, saneante, domissanitário, material de higienização
    água sanitária, alvejante
    sabão em pó, detergente em pó, lava roupas em pó
    papel toalha, toalha de papel
    esponja de aço, lã de aço, palha de aço
    odorizador, desodorizador, aromatizador, aromatizante de ambiente
    dispenser, dispensador
    creme dental, pasta de dente, dentifrício, pasta dental, gel dental
    escova dental, escova de dente
    xampu, shampoo
    protetor solar, filtro solar, bloqueador solar
    aparelho de barbear, barbeador
    funerária, funeral, serviço fúnebre
    caixão, urna funerária, urna mortuária, ataúde`,
  categories: {
    'material de limpeza': `detergente neutro, detergente louça, desinfetante,
      água sanitária, sabão, vassoura, rodo, pano de chão, esponja de aço,
      saponáceo, limpador multiuso, amaciante, lustra móveis, limpa vidro`,
    'material de higiene':
      'papel higiênico, sabonete, creme dental, escova dental, xampu, higiene pessoal',
    'higiene pessoal': 'sabonete, creme dental, xampu, desodorante',
    'limpeza predial':
      'limpeza de dependências, servente de limpeza, auxiliar de limpeza',

    'limpeza urbana': 'varrição, capina, limpeza pública, limpeza de vias',
    dedetização: 'desratização, descupinização',
    lixo: 'coleta de lixo, destinação de lixo',
    'lixo hospitalar': `coleta de lixo hospitalar, destinação de lixo hospitalar,
      tratamento de lixo hospitalar, coleta de lixo patológico`,
    entulho: 'remoção de entulho, caçamba de entulho, locação de caçamba',
    inseticida: 'larvicida, formicida, cupinicida',
    veneno: 'inseticida, raticida, herbicida',
    vigilância:
      'vigilante, vigilância patrimonial, vigilância armada, vigilância desarmada',
    vigilante: 'vigilância patrimonial',
    'vigilância patrimonial':
      'vigilância armada, vigilância desarmada, vigilante',
    'vigilância eletrônica': 'CFTV, alarme monitorado, monitoramento de alarme',
    CFTV: 'câmera de segurança, DVR, NVR, instalação de CFTV, implantação de CFTV, monitoramento câmera',
    'câmera de segurança': 'CFTV',
    jardinagem:
      'roçada, poda, paisagismo, manutenção de área verde, manutenção de jardim',
    recepcionista: 'serviço de recepção',
    terceirização:
      'limpeza predial, portaria, copeiragem, recepcionista, apoio administrativo',
    climatização: 'ar condicionado, climatizador, chiller',
    PMOC: 'manutenção de ar condicionado',
    'combate a incêndio':
      'extintor, hidrante, mangueira de incêndio, alarme de incêndio',
  },
  compounds: `papel higiênico, papel toalha, toalha de papel, papel alumínio,
    papel filme, papel de parede, papel lençol, pedra sanitária, cabo de
    vassoura, cabo de rodo, ar condicionado, condicionador de ar, cortina de ar,
    lã de aço, vigilância sanitária, vigilância em saúde, filtro solar,
    protetor solar, porteiro eletrônico`,
};
