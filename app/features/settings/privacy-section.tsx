import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useAppNavigation } from '../../platform/navigation';
import { ListCard, ListRow, Section, SwitchRow } from '../../ui';
import { ExportRow } from '../privacy';
import { useUserSettings } from './use-user-settings';

export const PrivacySection = observer(function PrivacySection() {
  const navigation = useAppNavigation();
  const [settings, updateSettings] = useUserSettings();
  return (
    <Section title="Dados e privacidade">
      <ListCard>
        <SwitchRow
          icon={ChartNoAxesColumn}
          title="Enviar dados de uso"
          description="Só os nomes das telas e ações, nunca o que você busca ou digita"
          value={settings.shareUsageData}
          onChange={(shareUsageData) => updateSettings({ shareUsageData })}
        />
        <ExportRow />
        <ListRow
          icon={Info}
          title="Sobre"
          description="Fontes dos dados e créditos"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
});
