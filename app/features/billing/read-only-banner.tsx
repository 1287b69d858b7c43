import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { Notice, PAGE_PADDING } from '../../ui';
import { useEntitlement } from './use-entitlement';

export function ReadOnlyBanner(): ReactElement | null {
  const { isReadOnly } = useEntitlement();
  const navigation = useAppNavigation();
  if (!isReadOnly) return null;
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        message="Assinatura vencida. Dados em modo somente leitura."
        action={{
          label: 'Ver opções',
          onPress: () => navigation.navigate('Paywall', { reason: 'expired' }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
