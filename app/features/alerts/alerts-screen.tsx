import { alertProfileEntity } from '@tender-finder/domain/alerts';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/navigation';
import {
  Button,
  Column,
  type Option,
  PAGE_PADDING,
  Screen,
  SegmentedControl,
} from '../../ui';
import { ChangeList } from '../change-watch';
import { useCompany } from '../companies';
import { NotificationBanner } from '../notifications';
import { Inbox } from './inbox';
import { ProfileList } from './profile-list';

export type AlertsView = 'inbox' | 'changes' | 'profiles';

const VIEW_OPTIONS: Option<AlertsView>[] = [
  { value: 'inbox', label: 'Licitações' },
  { value: 'changes', label: 'Mudanças' },
  { value: 'profiles', label: 'Meus alertas' },
];

export const AlertsScreen = observer(function AlertsScreen({
  navigation,
  route: { params },
}: ScreenProps<'Alerts'>) {
  const profiles = useCompany().replica.listRows(alertProfileEntity);
  const view =
    VIEW_OPTIONS.find(({ value }) => value === params?.view)?.value ?? 'inbox';
  // An old push can name a profile that has been deleted.
  const selectedProfile = profiles.find(
    ({ id }) => id === params?.alertProfileId,
  );
  const canAddProfile =
    view === 'profiles' || (view === 'inbox' && profiles.length === 0);

  return (
    <Screen
      title="Alertas"
      isScrollable={false}
      floatingAction={
        canAddProfile && (
          <Button
            icon={Plus}
            label="Novo alerta"
            onPress={() => navigation.navigate('AlertProfile')}
          />
        )
      }
    >
      <Column style={styles.toolbar}>
        <NotificationBanner isPhoneOnly />
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </Column>
      {view === 'inbox' && (
        <Inbox
          alertProfileId={selectedProfile?.id}
          onSelectProfile={(alertProfileId) =>
            navigation.setParams({ alertProfileId })
          }
        />
      )}
      {view === 'changes' && <ChangeList />}
      {view === 'profiles' && <ProfileList />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
