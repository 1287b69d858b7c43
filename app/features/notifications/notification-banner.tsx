import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import { use } from 'react';
import { Notice, useActionRunner } from '../../ui';
import { NotificationContext } from './notification-context';

const PERMISSION_TEXTS = {
  undetermined: {
    message: 'Ative as notificações para não perder licitações e prazos.',
    label: 'Ativar',
  },
  denied: {
    message:
      'Notificações bloqueadas. Alertas e prazos só aparecem aqui no aplicativo.',
    label: 'Abrir ajustes',
  },
};

interface NotificationBannerProps {
  /** Omits the note that a browser gets no notifications. */
  isPhoneOnly?: boolean;
}

/** Says why this device shows no notifications. Draws nothing when it shows them. */
export const NotificationBanner = observer(function NotificationBanner({
  isPhoneOnly,
}: NotificationBannerProps) {
  const notifications = use(NotificationContext);
  const runAction = useActionRunner();
  if (!notifications) {
    if (isPhoneOnly) return null;
    return (
      <Notice
        icon={BellOff}
        message="As notificações chegam só pelo aplicativo para iPhone e Android."
      />
    );
  }
  const { permission } = notifications;
  if (permission === undefined || permission === 'granted') return null;
  const { message, label } = PERMISSION_TEXTS[permission];
  return (
    <Notice
      tone={permission === 'denied' ? 'warning' : 'primary'}
      icon={BellOff}
      message={message}
      action={{
        label,
        onPress: () => runAction(() => notifications.requestPermission()),
      }}
    />
  );
});
