import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { CompanyGate } from '../features/companies';
import type { TabParamList } from '../platform/navigation';
import { tabs } from '../screens';
import { createStyles, Icon, Text, Touchable, useIsWide } from '../ui';

const Tabs = createBottomTabNavigator<TabParamList>();

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, title, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() =>
              navigation.navigate(name, state.routes[index]?.params)
            }
            style={styles.tab}
          >
            <Icon source={icon} size={22} color={color} />
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, title, component, isCompanyOptional }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ title }}
          layout={({ children }) =>
            isCompanyOptional ? (
              children
            ) : (
              <CompanyGate title={title} isTab>
                {children}
              </CompanyGate>
            )
          }
        />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, paddingVertical: 8, alignItems: 'center', gap: 2 },
}));
