import {
  type AlertCriteria,
  alertCriteriaSchema,
  alertProfileEntity,
  EMPTY_ALERT_CRITERIA,
} from '@tender-finder/domain/alerts';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ScreenProps } from '../../platform/navigation';
import { EmptyState, Screen } from '../../ui';
import { useCompany } from '../companies';
import { useInitialRow } from '../sync';
import { ProfileForm } from './profile-form';

/** A URL can carry any text, so an invalid parameter gives an empty form. */
function parseCriteriaParam(json = ''): AlertCriteria {
  try {
    return alertCriteriaSchema.parse(JSON.parse(json));
  } catch {
    return EMPTY_ALERT_CRITERIA;
  }
}

export const AlertProfileScreen = observer(function AlertProfileScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'AlertProfile'>) {
  const { alertProfileId, criteria } = params;
  const { replica } = useCompany();
  const profile = useInitialRow(replica, alertProfileEntity, alertProfileId);

  if (alertProfileId && !profile) {
    return (
      <Screen title="Alerta">
        <EmptyState
          icon={BellOff}
          title="Alerta não encontrado"
          message="Ele foi excluído ou pertence a outra empresa."
          action={{
            label: 'Ver meus alertas',
            onPress: () => navigation.popTo('Alerts', { view: 'profiles' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <ProfileForm
      key={profile?.id}
      profile={profile}
      initialCriteria={profile ?? parseCriteriaParam(criteria)}
    />
  );
});
