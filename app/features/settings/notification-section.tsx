import { formatCount } from '@tender-finder/domain/numbers';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileClock from 'lucide-react-native/icons/file-clock';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import { Card, ChipGroup, ListCard, Section, SwitchRow, Text } from '../../ui';
import { NotificationBanner } from '../notifications';
import { useUserSettings } from './use-user-settings';

const NOTIFICATION_KINDS = [
  {
    kind: 'alerts',
    icon: Bell,
    title: 'Novas licitações',
    description: 'Encontradas pelos seus alertas',
  },
  {
    kind: 'deadlines',
    icon: CalendarClock,
    title: 'Prazos',
    description: 'Licitações acompanhadas e lembretes',
  },
  {
    kind: 'documents',
    icon: FileClock,
    title: 'Documentos',
    description: 'Vencimentos no cofre',
  },
] as const;

const LEAD_DAY_OPTIONS = [0, 1, 2, 3, 5, 7, 15, 30].map((dayCount) => ({
  value: dayCount,
  label: dayCount === 0 ? 'No dia' : formatCount(dayCount, 'dia', 'dias'),
}));

export const NotificationSection = observer(function NotificationSection() {
  const [{ notifPrefs, emailDigest, reminderLeadDays }, updateSettings] =
    useUserSettings();
  return (
    <Section title="Notificações">
      <NotificationBanner />
      <ListCard>
        {NOTIFICATION_KINDS.map(({ kind, ...content }) => (
          <SwitchRow
            key={kind}
            {...content}
            value={notifPrefs[kind]}
            onChange={(isOn) =>
              updateSettings({ notifPrefs: { ...notifPrefs, [kind]: isOn } })
            }
          />
        ))}
        <SwitchRow
          icon={Mail}
          title="Resumo diário por e-mail"
          value={emailDigest}
          onChange={(isOn) => updateSettings({ emailDigest: isOn })}
        />
      </ListCard>
      <Card>
        <Text>Avisar com quanta antecedência?</Text>
        <ChipGroup
          options={LEAD_DAY_OPTIONS}
          value={reminderLeadDays}
          onChange={(dayCounts) =>
            updateSettings({
              reminderLeadDays: dayCounts.sort((left, right) => right - left),
            })
          }
        />
        <Text
          variant="caption"
          color={reminderLeadDays.length > 0 ? 'muted' : 'warning'}
        >
          {reminderLeadDays.length > 0
            ? 'Um aviso para cada opção marcada, antes de prazos e vencimentos.'
            : 'Sem nenhuma opção marcada, você não recebe avisos antecipados.'}
        </Text>
      </Card>
    </Section>
  );
});
