import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/app/navigation/tab-bar';
import { CharactersStack, GlossaryStack, HomebrewStack, SpellsStack } from '@/app/navigation/tab-stacks';
import { useLayout } from '@/hooks/use-layout';
import type { TabRoutes } from '@/types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Spells" component={SpellsStack} />
      <Tab.Screen name="Characters" component={CharactersStack} />
      <Tab.Screen name="Glossary" component={GlossaryStack} />
      <Tab.Screen name="Homebrew" component={HomebrewStack} />
    </Tab.Navigator>
  );
}
