import type { Sector } from './sector';

export const TECHNOLOGY: Sector = {
  synonyms: `
    notebook, laptop, ultrabook, computador portátil, note book
    computador, microcomputador, desktop, micro computador
    celular, smartphone, telefone celular, telefone móvel
    nobreak, no-break, UPS, fonte de alimentação ininterrupta
    toner, cartucho de toner
    projetor, datashow, data show, projetor multimídia
    scanner, escâner, digitalizador
    pendrive, pen drive, memória USB
    HD, disco rígido, hard disk
    SSD, unidade de estado sólido, disco sólido
    fone de ouvido, headset, headphone
    webcam, web cam, câmera web
    caixa de som, caixa acústica, caixa amplificada
    roteador, router
    access point, ponto de acesso
    wifi, wi-fi, wireless
    cabo de rede, cabo UTP
    cabeamento estruturado, rede lógica, rede estruturada
    link de internet, acesso à internet, link dedicado, banda larga, provedor de internet, conexão à internet
    óptica, ótica
    PABX, central telefônica
    software, programa de computador, sistema informatizado
    licença, licenciamento
    antivírus, anti-vírus, proteção de endpoint
    nuvem, cloud
    data center, datacenter
    site, website, sítio eletrônico
    aplicativo, app
    TI, TIC, tecnologia da informação
    outsourcing de impressão, locação de impressora, impressão corporativa, locação de multifuncional, locação de copiadora
    certificado digital, certificação digital, e-CPF, e-CNPJ
    relógio de ponto, ponto eletrônico, registrador de ponto
    service desk, help desk, helpdesk
    call center, teleatendimento, contact center, telemarketing
    drone, VANT, aeronave remotamente pilotada, veículo aéreo não tripulado
    câmera fotográfica, máquina fotográfica, câmera digital
    rádio comunicador, radiocomunicador, rádio transceptor, walkie talkie
    rastreamento veicular, rastreador veicular, rastreamento de veículo, monitoramento veicular`,
  categories: {
    informática: 'equipamento de informática, material de informática',
    'equipamento de informática':
      'computador, notebook, impressora, nobreak, scanner, switch, roteador, tablet',
    'material de informática':
      'mouse, teclado USB, pendrive, SSD, HD, toner, cabo de rede, memória RAM',
    periférico: 'mouse, teclado USB, webcam, fone de ouvido',
    PC: 'computador',
    CPU: 'computador',
    ERP: 'sistema de gestão, software de gestão',
    projetor: 'retroprojetor',
    impressora: 'multifuncional laser, multifuncional tinta',
    'suprimento de impressão':
      'toner, cartucho de tinta, refil de tinta, fotocondutor',
    internet: 'link de internet, link de dados',
    software: `licença de software, locação de software, cessão de software,
      implantação de software, manutenção de software, desenvolvimento de
      software, licença de uso, SaaS`,
    telefonia: 'STFC, SMP, serviço móvel pessoal, VoIP, serviço telefônico',
    telefone: 'aparelho telefônico',
  },
  compounds:
    'mouse pad, filtro de linha, tela de projeção, teclado musical, cartão de memória, placa de vídeo, placa mãe',
};
