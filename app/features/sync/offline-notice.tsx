import { formatCount } from '@tender-finder/domain/numbers';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { usePlatform } from '../../platform/platform';
import { Notice } from '../../ui';
import { useSync } from './sync-context';

/** Part of every screen's banner. A sheet that edits data shows it too, as it covers the banner. */
export const OfflineNotice = observer(function OfflineNotice() {
  const { isOnline } = usePlatform().connectivity;
  const sync = useSync();
  if (isOnline) return null;

  const message =
    sync.queuedCount > 0
      ? `Offline · ${formatCount(sync.queuedCount, 'alteração', 'alterações')} a enviar`
      : 'Offline · mostrando os dados salvos';
  return <Notice tone="warning" icon={CloudOff} message={message} />;
});
