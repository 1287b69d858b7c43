import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {
  ScreenDefinition,
  TabDefinition,
} from '../../platform/navigation';
import { AgendaScreen } from './agenda-screen';
import { ReminderScreen } from './reminder-screen';

declare module '../../platform/navigation' {
  interface TabParams {
    Agenda: undefined;
  }
  interface ScreenParams {
    /** Edits `reminderId`, or adds a reminder that starts with the other values. */
    Reminder:
      | { reminderId?: string; controlNumber?: string; date?: string }
      | undefined;
  }
}

export const agendaTab: TabDefinition = {
  name: 'Agenda',
  path: 'agenda',
  title: 'Agenda',
  icon: CalendarDays,
  component: AgendaScreen,
};

export const agendaScreens: ScreenDefinition[] = [
  {
    name: 'Reminder',
    path: 'agenda/lembrete',
    title: 'Lembrete',
    component: ReminderScreen,
    idParameter: 'reminderId',
  },
];
