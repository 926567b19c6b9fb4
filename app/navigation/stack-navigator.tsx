import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RouteParams, ScreenGetters } from '@/types/routes';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  /** The first entry is the initial screen. */
  screens: Partial<ScreenGetters<keyof RouteParams>>;
}

/** No screen is a native modal, because iOS would draw it above sheets and dialogs. */
export function StackNavigator({ screens }: StackNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
