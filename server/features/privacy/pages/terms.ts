import { html } from '@tender-finder/domain/printing';
import { privacyNoticeEndpoint } from '@tender-finder/domain/privacy';
import { PRODUCT_NAME } from '@tender-finder/domain/text';
import type { Download } from '../../../platform/http';
import type { Operator } from '../operator-settings';
import { renderPage } from './page-layout';

const TERMS = html`
  <h2>1. O serviço</h2>
  <p>
    O ${PRODUCT_NAME} ajuda empresas a encontrar e acompanhar licitações. É um
    serviço privado, sem vínculo com o governo, e não envia propostas nem
    lances: isso é feito no portal indicado em cada edital. Ao criar uma conta,
    você aceita estes termos.
  </p>
  <h2>2. O edital é o que vale</h2>
  <p>
    Os dados vêm do Portal Nacional de Contratações Públicas (PNCP) e do
    Compras.gov.br, e podem chegar com atraso, incompletos ou com erros da
    fonte. Notas de aderência, preços de referência, cálculos, listas de
    habilitação e modelos de documentos são apoios à sua decisão. Não são
    orientação jurídica ou contábil, nem garantem habilitação ou vitória.
    Notificações podem atrasar ou falhar: confira prazos e exigências no edital.
  </p>
  <h2>3. Sua conta e sua equipe</h2>
  <p>
    Você precisa ter 18 anos ou mais, informar dados verdadeiros, proteger sua
    senha e ter autorização de cada empresa que cadastrar. Os administradores
    decidem quem entra na equipe. Todo membro pode ver, alterar e exportar os
    dados da empresa.
  </p>
  <h2>4. Seu conteúdo</h2>
  <p>
    O que você cadastra continua sendo seu ou da sua empresa. Usamos esse
    conteúdo só para prestar o serviço, como explica o
    <a href="${privacyNoticeEndpoint.path}">aviso de privacidade</a>.
  </p>
  <h2>5. Planos e cobrança</h2>
  <p>
    O plano gratuito tem os limites mostrados no aplicativo. A assinatura, de 1,
    3, 6 ou 12 meses, é cobrada pela App Store ou pelo Google Play e se renova
    automaticamente, a menos que você cancele na loja até 24 horas antes do
    vencimento. O acesso continua até o fim do período pago. Reembolsos,
    inclusive por arrependimento no prazo legal, são pedidos à loja. Com a
    assinatura vencida, você ainda pode consultar, exportar e excluir seus
    dados.
  </p>
  <h2>6. Uso proibido</h2>
  <p>
    Não use o serviço para fraudar licitações, combinar preços, guardar conteúdo
    ilícito, acessar dados de terceiros ou sobrecarregar os servidores. Podemos
    suspender a conta que fizer isso, informando o motivo.
  </p>
  <h2>7. Encerramento e mudanças</h2>
  <p>
    Você pode excluir sua conta quando quiser. Avisaremos com antecedência sobre
    mudanças relevantes nestes termos ou sobre o fim do serviço, a tempo de você
    exportar seus dados.
  </p>
  <h2>8. Lei aplicável</h2>
  <p>
    Vale a lei brasileira. Nada nestes termos afasta os direitos que o Código de
    Defesa do Consumidor lhe garanta, inclusive o foro do seu domicílio.
  </p>
`;

export function renderTerms(operator: Operator | undefined): Download {
  return renderPage('Termos de uso', operator, TERMS);
}
