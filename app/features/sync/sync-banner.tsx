import { formatCount } from '@tender-finder/domain/numbers';
import { useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { usePlatform } from '../../platform/platform';
import { Column, Notice, PAGE_PADDING } from '../../ui';
import { OfflineNotice } from './offline-notice';
import { useSync } from './sync-context';

export const SyncBanner = observer(function SyncBanner() {
  const { isOnline } = usePlatform().connectivity;
  const { parkedCount } = useSync();
  const navigation = useAppNavigation();
  const isParkedNoticeShown =
    useRoute().name !== 'UnsyncedEdits' && parkedCount > 0;
  if (isOnline && !isParkedNoticeShown) return null;

  return (
    <Column gap={8} style={styles.banner}>
      <OfflineNotice />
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
