import { html } from '@tender-finder/domain/printing';
import {
  ACCESS_RECORD_RETENTION_MONTHS,
  ACCOUNT_DELETION_SCREEN_PATH,
  MAX_ERASURE_DAYS,
} from '@tender-finder/domain/privacy';
import type { Download } from '../../../platform/http';
import type { Operator } from '../operator-settings';
import { renderPage } from './page-layout';

export const ERASURE_SECTION = html`
  <h2>O que a exclusão apaga e o que fica</h2>
  <p>
    O acesso termina na hora. Em até ${String(MAX_ERASURE_DAYS)} dias apagamos,
    também das cópias de segurança, seu cadastro, suas configurações, seus dados
    de uso, o registro da assinatura e as empresas em que só você estava, com
    funil, cofre, alertas e agenda. Se só você administra uma empresa com outros
    membros, você escolhe entre passá-la a um deles e excluí-la.
  </p>
  <p>Ficam apenas:</p>
  <ul>
    <li>
      os registros de acesso, por ${String(ACCESS_RECORD_RETENTION_MONTHS)}
      meses, como exige o Marco Civil da Internet;
    </li>
    <li>
      nas empresas que continuam com outras pessoas, o que você cadastrou nelas
      e o código aleatório da sua conta, sem nome nem e-mail, que informa sua
      saída aos aparelhos da equipe;
    </li>
    <li>
      por até dois dias, os contadores de tentativas que protegem contra abuso,
      sem nome nem e-mail legível.
    </li>
  </ul>
  <p>
    <strong>Excluir a conta não cancela a assinatura.</strong> Cancele-a antes
    na App Store ou no Google Play.
  </p>
`;

const STEPS = html`
  <h2>Como excluir</h2>
  <ol>
    <li>
      <a href="/${ACCOUNT_DELETION_SCREEN_PATH}"
        >Entre e exclua sua conta pela web</a
      >, sem instalar nada. No aplicativo, abra Mais, Configurações, Excluir
      conta.
    </li>
    <li>Confira o destino de cada empresa e, se quiser, exporte seus dados.</li>
    <li>
      Confirme com sua senha. Se você a esqueceu, redefina-a na tela de entrada.
    </li>
  </ol>
`;

export function renderDeletionInstructions(
  operator: Operator | undefined,
): Download {
  return renderPage(
    'Exclusão de conta',
    operator,
    html`${STEPS}${ERASURE_SECTION}`,
  );
}
