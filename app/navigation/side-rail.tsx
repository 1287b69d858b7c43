import { PRODUCT_NAME } from '@tender-finder/domain/text';
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  navigateToTab,
  type TabParams,
  useAppNavigation,
} from '../platform/navigation';
import { tabs } from '../screens';
import {
  Column,
  createStyles,
  Icon,
  Logo,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../ui';

/** The tabs on wide screens, where they stay visible beside every screen. */
export function SideRail({
  stackState,
}: {
  stackState: NavigationState;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tabState = stackState.routes.find(({ name }) => name === 'Home')?.state;
  const selectedName =
    tabState?.routes[tabState.index ?? 0]?.name ?? tabs[0]?.name;

  function openTab(name: keyof TabParams): void {
    const params = tabState?.routes.find(
      (route) => route.name === name,
    )?.params;
    navigateToTab(navigation, name, params as TabParams[typeof name]);
  }

  return (
    <SafeAreaView role="navigation" edges={['top', 'left']} style={styles.rail}>
      <Row gap={10} style={styles.brand}>
        <Logo size={32} />
        <Text variant="strong">{PRODUCT_NAME}</Text>
      </Row>
      <Column gap={4} role="tablist">
        {tabs.map(({ name, title, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon source={icon} color={color} />
              <Text variant={isSelected ? 'strong' : 'body'} color={color}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  rail: {
    width: 184,
    paddingHorizontal: 10,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: 6, paddingVertical: 20 },
  tab: {
    minHeight: 46,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selected: { backgroundColor: colors.primarySoft },
}));
