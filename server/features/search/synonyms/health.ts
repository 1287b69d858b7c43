import type { Sector } from './sector';

export const HEALTH: Sector = {
  synonyms: `
    medicamento, fármaco, medicação
    DEA, desfibrilador externo, desfibrilador automático
    OPME, órtese prótese e material especial
    esfigmomanômetro, tensiômetro, aparelho de pressão arterial, medidor de pressão arterial, aparelho de pressão
    glicosímetro, medidor de glicose, medidor de glicemia, monitor de glicemia, aparelho de glicemia, aparelho de glicose
    tira de glicemia, fita de glicemia, tira de glicose, fita de glicose
    eletrocardiógrafo, aparelho de ECG, aparelho de eletrocardiograma
    eletrocardiograma, ECG
    eletroencefalograma, EEG
    DIU, dispositivo intrauterino, dispositivo intra-uterino, sistema intrauterino
    PICC, cateter central de inserção periférica
    TFD, tratamento fora de domicílio
    ultrassom, ultrassonografia, ultrasom, ultrasonografia, ecografia, USG, ultra som, ultra sonografia
    raio x, radiografia, RX
    ressonância, ressonância magnética, RNM
    nebulizador, inalador
    ambu, reanimador, ressuscitador
    ventilador pulmonar, respirador pulmonar, ventilador mecânico
    monitor multiparâmetro, monitor multiparamétrico, monitor de sinais vitais
    detector fetal, doppler fetal, sonar fetal
    scalp, escalpe
    jelco, abocath, cateter intravenoso, cateter periférico
    soro fisiológico, solução fisiológica, cloreto de sódio 0.9%
    soro glicosado, solução glicosada, glicose 5%
    água oxigenada, peróxido de hidrogênio
    PVPI, iodopovidona, iodopolividona, povidine
    micropore, fita microporosa
    crepom, crepon
    cotonete, haste flexível
    preservativo, camisinha
    descarpack, coletor perfurocortante, coletor perfuro cortante, caixa perfurocortante
    fralda geriátrica, fralda adulto
    fralda infantil, fralda de bebê, fralda pediátrica, fralda de criança
    bolsa de colostomia, bolsa de ostomia, bolsa de estomia
    dieta enteral, nutrição enteral, fórmula enteral, alimentação enteral
    fórmula infantil, leite infantil, fórmula láctea, fórmula lactente
    suplemento alimentar, suplemento nutricional, complemento alimentar
    aparelho auditivo, prótese auditiva, AASI, aparelho de amplificação sonora
    prótese dentária, dentadura, prótese odontológica, prótese dental
    odontológico, odontologia, odonto
    cadeira odontológica, cadeira de dentista
    dentista, odontólogo, cirurgião dentista
    laboratório, laboratorial
    análises clínicas, exame laboratorial
    home care, atendimento domiciliar, atenção domiciliar, internação domiciliar
    plano de saúde, convênio médico, seguro saúde, plano de assistência médica
    UTI, CTI, unidade de terapia intensiva
    UBS, unidade básica de saúde, posto de saúde
    UPA, unidade de pronto atendimento
    fisioterapia, fisioterapeuta, fisioterapêutico, fisioterápico
    fonoaudiologia, fonoaudiólogo
    psicologia, psicólogo
    psiquiatria, psiquiatra, psiquiátrico
    oftalmologia, oftalmologista, oftalmológico, oculista
    cardiologia, cardiologista, cardiológico
    ginecologia, ginecologista
    ortopedia, ortopedista
    pediatria, pediatra
    medicina do trabalho, saúde ocupacional, medicina ocupacional
    oxigênio, O2
    oxigênio medicinal, oxigênio hospitalar
    câmara de vacina, geladeira de vacina, conservadora de vacina, câmara de imunobiológico
    cama hospitalar, cama fowler
    dipirona, metamizol
    AAS, aspirina, ácido acetilsalicílico
    adrenalina, epinefrina
    noradrenalina, norepinefrina
    vitamina c, ácido ascórbico
    canabidiol, CBD
    formol, formaldeído
    castração, esterilização cirúrgica
    ILPI, asilo, casa de repouso, instituição de longa permanência`,
  categories: {
    remédio: 'medicamento',
    medicamento: `antibiótico, analgésico, anticoncepcional, antidepressivo,
      insulina, omeprazol, losartana, metformina, dexametasona, furosemida,
      haloperidol, diazepam, clonazepam, sinvastatina, prednisona, enoxaparina`,
    antibiótico: `amoxicilina, azitromicina, cefalexina, ceftriaxona,
      ciprofloxacino, benzilpenicilina, vancomicina, meropenem, clindamicina`,
    analgésico: 'dipirona, paracetamol, tramadol, morfina, codeína',
    'anti-inflamatório': 'ibuprofeno, diclofenaco, cetoprofeno, nimesulida',
    antidepressivo: 'fluoxetina, sertralina, amitriptilina, escitalopram',
    anticoncepcional:
      'contraceptivo, levonorgestrel, medroxiprogesterona, noretisterona, etinilestradiol',
    anestésico: 'lidocaína, bupivacaína, mepivacaína, articaína, propofol',
    'material hospitalar': `seringa, cateter, gaze, atadura, esparadrapo,
      equipo soro, scalp, luva cirúrgica, luva de procedimento, sonda uretral,
      material médico, material de enfermagem`,
    'material odontológico': `resina composta, ionômero, amálgama, broca
      diamantada, alginato moldagem, sugador, eugenol, lima endodôntica`,
    'equipamento odontológico':
      'cadeira odontológica, fotopolimerizador, amalgamador, contra ângulo',
    'equipamento hospitalar': `equipamento médico, desfibrilador, autoclave,
      eletrocardiógrafo, monitor multiparâmetro, ventilador pulmonar, bomba de
      infusão, foco cirúrgico, bisturi elétrico`,
    'material de laboratório':
      'pipeta, micropipeta, lamínula, tubo de ensaio, vidraria, meio de cultura',
    vidraria: 'béquer, proveta, erlenmeyer, balão volumétrico, bureta',
    desfibrilador: 'DEA, cardioversor',
    gaze: 'compressa de gaze',
    'cadeira odontológica': 'consultório odontológico cadeira',
    'cadeira de banho': 'cadeira higiênica',
    'gás medicinal':
      'oxigênio medicinal, ar comprimido medicinal, óxido nitroso',
    'oxigênio medicinal':
      'gás medicinal, oxigênio gasoso, oxigênio líquido, oxigênio cilindro',
    oxigênio: 'gás oxigênio',
    avental: 'capote',
    ECG: 'eletrocardiógrafo',
    CPAP: 'locação de CPAP',
    tomografia: 'tomógrafo',
    mamografia: 'mamógrafo',
    'tira de glicemia':
      'tira reagente glicose, tira reagente glicemia, tira reativa glicose, tira glicosímetro',
    'lençol descartável': 'papel lençol, lençol de papel',
    oxigenoterapia: 'concentrador de oxigênio, locação de concentrador',
    'exame de imagem':
      'tomografia, ressonância, mamografia, diagnóstico por imagem, radiodiagnóstico',
    'serviço médico': 'plantão médico, consulta médica, atendimento médico',
    'medicina do trabalho': 'PCMSO, exame admissional, exame ocupacional',
    OPME: 'órtese, prótese, endoprótese, stent',
    ambulância: 'UTI móvel',
    óculos: 'armação de óculos',
  },
  compounds: `bolsa de colostomia, bolsa coletora, bolsa de sangue, bomba de
    infusão, bomba de insulina, ventilador pulmonar, ventilador mecânico,
    monitor multiparâmetro, monitor multiparamétrico, monitor de sinais vitais,
    monitor de glicemia, monitor fetal, monitor cardíaco, caneta de alta
    rotação, caneta de baixa rotação, caneta de bisturi, caneta de insulina,
    cabo de bisturi, cabo de espelho, fio dental, fio guia, papel
    grau cirúrgico, cimento odontológico, cimento de ionômero, cimento
    endodôntico, cimento resinoso, cimento obturador, cimento cirúrgico, cimento
    ortopédico, cimento de hidróxido, cimento de zinco, cimento provisório,
    cimento de fosfato, cimento de óxido,
    colar cervical, pedra pomes, pasta profilática, mesa de mayo, câmara de
    vacina, câmara escura`,
};
