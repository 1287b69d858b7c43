import { formatCount } from '@tender-finder/domain/numbers';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { createStyles, IconButton, Text } from '../../ui';
import { useAlertSummary } from './use-inbox';

const MAX_BADGE_COUNT = 99;

export function AlertBell(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useAlertSummary()?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount > 0
            ? `Alertas, ${formatCount(unreadCount, 'não lida', 'não lidas')}`
            : 'Alertas'
        }
        onPress={() => navigation.navigate('Alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="label"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.count}
          >
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 21,
    paddingHorizontal: 4,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.primary,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: 17 },
}));
