import { formatCount } from '@tender-finder/domain/numbers';
import { useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { usePlatform } from '../../platform/platform';
import { Column, Notice, PAGE_PADDING } from '../../ui';
import { useSync } from './sync-context';

export const SyncBanner = observer(function SyncBanner() {
  const { isOnline } = usePlatform().connectivity;
  const { queuedCount, parkedCount } = useSync();
  const navigation = useAppNavigation();
  const isParkedNoticeShown =
    useRoute().name !== 'UnsyncedEdits' && parkedCount > 0;
  if (isOnline && !isParkedNoticeShown) return null;

  const offlineMessage =
    queuedCount > 0
      ? `Offline · ${formatCount(queuedCount, 'alteração', 'alterações')} a enviar`
      : 'Offline · mostrando os dados salvos';
  return (
    <Column gap={8} style={styles.banner}>
      {!isOnline && (
        <Notice tone="warning" icon={CloudOff} message={offlineMessage} />
      )}
      {isParkedNoticeShown && (
        <Notice
          tone="danger"
          message={formatCount(
            parkedCount,
            'alteração não sincronizada',
            'alterações não sincronizadas',
          )}
          action={{
            label: 'Ver',
            onPress: () => navigation.navigate('UnsyncedEdits'),
          }}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  banner: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
