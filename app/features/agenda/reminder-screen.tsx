import { type Reminder, reminderEntity } from '@tender-finder/domain/agenda';
import { controlNumberSchema } from '@tender-finder/domain/tenders';
import {
  addDays,
  formatDate,
  toBrasiliaDate,
  toBrasiliaTime,
} from '@tender-finder/domain/time';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import {
  navigateToTab,
  type ScreenParams,
  type ScreenProps,
} from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import { EmptyState, Screen } from '../../ui';
import { useCompany } from '../companies';
import { useInitialRow } from '../sync';
import { ReminderForm, type ReminderInput } from './reminder-form';

const DEFAULT_TIME = '09:00';

function toReminderInput({
  title,
  dueAt,
  linkedControlNumber,
}: Reminder): ReminderInput {
  return {
    title,
    date: formatDate(toBrasiliaDate(dueAt)),
    time: toBrasiliaTime(dueAt),
    linkedControlNumber,
  };
}

function createReminderInput(
  params: ScreenParams['Reminder'],
  now: Date,
): ReminderInput {
  return {
    title: '',
    date: formatDate(params?.date ?? addDays(toBrasiliaDate(now), 1)),
    time: DEFAULT_TIME,
    linkedControlNumber:
      controlNumberSchema.safeParse(params?.controlNumber).data ?? null,
  };
}

export const ReminderScreen = observer(function ReminderScreen({
  navigation,
  route: { params },
}: ScreenProps<'Reminder'>) {
  const { replica } = useCompany();
  const now = useNow();
  const reminderId = params?.reminderId;
  const reminder = useInitialRow(replica, reminderEntity, reminderId);

  if (reminderId && !reminder) {
    return (
      <Screen title="Lembrete">
        <EmptyState
          icon={BellOff}
          title="Lembrete não encontrado"
          message="Ele foi excluído ou pertence a outra empresa."
          action={{
            label: 'Ver a agenda',
            onPress: () => navigateToTab(navigation, 'Agenda'),
          }}
        />
      </Screen>
    );
  }
  return (
    <ReminderForm
      key={reminder?.id}
      reminder={reminder}
      defaultValues={
        reminder ? toReminderInput(reminder) : createReminderInput(params, now)
      }
    />
  );
});
