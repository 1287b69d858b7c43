import {
  alertProfileEntity,
  buildCompanyAlertCriteria,
} from '@tender-finder/domain/alerts';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState, useActionRunner } from '../../ui';
import { useCompany } from '../companies';
import { useCreateAlert } from './use-create-alert';

export function FirstAlertPrompt(): ReactElement {
  const { company } = useCompany();
  const createAlert = useCreateAlert();
  const runAction = useActionRunner();
  return (
    <EmptyState
      icon={BellPlus}
      title="Crie seu primeiro alerta"
      message="Lemos o PNCP a cada 30 minutos e avisamos quando sair uma licitação do que você vende."
      action={{
        label: 'Criar com o perfil da empresa',
        onPress: () =>
          runAction(() => createAlert(buildCompanyAlertCriteria(company))),
      }}
    />
  );
}

export const EmptyInbox = observer(function EmptyInbox() {
  const navigation = useAppNavigation();
  const profiles = useCompany().replica.listRows(alertProfileEntity);
  if (profiles.length === 0) return <FirstAlertPrompt />;
  if (profiles.every(({ active }) => !active)) {
    return (
      <EmptyState
        icon={BellOff}
        title="Seus alertas estão desligados"
        message="Ligue um deles para voltar a receber licitações."
        action={{
          label: 'Ver meus alertas',
          onPress: () => navigation.navigate('Alerts', { view: 'profiles' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={BellRing}
      title="Nada de novo por enquanto"
      message="As próximas licitações aparecem aqui. As que já estavam abertas você encontra na busca."
      action={{
        label: 'Buscar licitações abertas',
        onPress: () => navigateToTab(navigation, 'Find'),
      }}
    />
  );
});
