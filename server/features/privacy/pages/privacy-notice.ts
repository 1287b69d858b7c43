import { type Html, html } from '@tender-finder/domain/printing';
import {
  ACCESS_RECORD_RETENTION_MONTHS,
  USAGE_RETENTION_DAYS,
} from '@tender-finder/domain/privacy';
import { INVITATION_LIFETIME_DAYS } from '@tender-finder/domain/teams';
import type { Download } from '../../../platform/http';
import type { Operator } from '../operator-settings';
import { ERASURE_SECTION } from './deletion-instructions';
import { renderPage } from './page-layout';

const DATA_SECTION = html`
  <p>
    O responsável pelo serviço é o controlador dos seus dados, nos termos da Lei
    Geral de Proteção de Dados (Lei 13.709/2018). Não vendemos dados, não
    mostramos anúncios e não usamos rastreadores de terceiros.
  </p>
  <h2>O que guardamos, para quê e por quanto tempo</h2>
  <ul>
    <li>
      <strong>Conta.</strong> Nome, e-mail, configurações e um resumo
      criptográfico da senha, para cumprir o contrato com você (art. 7º, V).
      Ficam até você excluir a conta.
    </li>
    <li>
      <strong>Empresas.</strong> Perfil, representante legal, funil, documentos,
      produtos, propostas, alertas e agenda, para cumprir o contrato. Ficam até
      que a equipe os apague ou exclua a empresa.
    </li>
    <li>
      <strong>Aparelhos.</strong> A sessão, um código aleatório da instalação e
      o endereço para notificações, para cumprir o contrato. A sessão e o
      endereço são apagados quando você sai da conta. Na web usamos um único
      cookie, o que mantém você conectado.
    </li>
    <li>
      <strong>Assinatura.</strong> Plano, validade e o código da compra na loja,
      para cumprir o contrato. Ficam até 14 meses após o vencimento. Não
      recebemos dados do seu cartão.
    </li>
    <li>
      <strong>Convites.</strong> O e-mail de quem foi convidado, por legítimo
      interesse (art. 7º, IX), até a resposta ou o vencimento do convite, em
      ${String(INVITATION_LIFETIME_DAYS)} dias.
    </li>
    <li>
      <strong>Dados de uso.</strong> Quantas vezes por dia sua conta abriu cada
      tela e fez cada tipo de ação, nunca o que você buscou ou digitou. Servem
      para melhorar o produto, por legítimo interesse, e ficam
      ${String(USAGE_RETENTION_DAYS)} dias. Você pode desligar o envio em
      Configurações.
    </li>
    <li>
      <strong>Registros de acesso.</strong> Endereço IP, data, hora e o código
      da conta, por obrigação legal (art. 7º, II, e Lei 12.965/2014, art. 15).
      Ficam sob sigilo por ${String(ACCESS_RECORD_RETENTION_MONTHS)} meses,
      mesmo após a exclusão da conta.
    </li>
  </ul>
  <h2>Dados públicos</h2>
  <p>
    Licitações, preços e vencedores vêm do PNCP e do Compras.gov.br, que os
    publicam por lei. Quando o vencedor é pessoa física, o CPF aparece
    mascarado.
  </p>
`;

const RIGHTS_SECTION = html`
  <h2>Seus direitos</h2>
  <p>
    Em Configurações você corrige seu nome, exporta seus dados, desliga os dados
    de uso e exclui a conta. Para os outros direitos do art. 18, como
    confirmação, correção, oposição e informação sobre compartilhamento, escreva
    ao encarregado: respondemos em até 15 dias. Você também pode reclamar à
    ANPD.
  </p>
  <h2>Segurança</h2>
  <p>
    Só os membros de uma empresa acessam os dados dela pelo aplicativo. Seu
    aparelho guarda uma cópia para uso sem internet, apagada quando você sai da
    conta. Em caso de incidente com risco relevante, avisamos você e a ANPD.
  </p>
`;

function buildSharingSection(operator: Operator | undefined): Html {
  return html`
    <h2>Com quem compartilhamos</h2>
    <ul>
      <li>
        Sua equipe vê seu nome, seu e-mail e o que você altera na empresa.
      </li>
      <li>
        A Apple e o Google processam as compras e entregam as notificações,
        inclusive em servidores fora do Brasil, o que é necessário para cumprir
        o contrato (art. 33, IX).
      </li>
      <li>
        Fornecedores de hospedagem e de envio de e-mail:
        ${operator?.processors ?? 'ainda não informados pelo responsável'}.
      </li>
      <li>Autoridades, quando a lei ou uma ordem judicial exigir.</li>
    </ul>
  `;
}

/** Covers the contents that the LGPD's art. 9 requires. */
export function renderPrivacyNotice(operator: Operator | undefined): Download {
  const sections = [
    DATA_SECTION,
    buildSharingSection(operator),
    ERASURE_SECTION,
    RIGHTS_SECTION,
  ];
  return renderPage('Aviso de privacidade', operator, html`${sections}`);
}
