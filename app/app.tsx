import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from '@/app/app-shell';
import { ThemeProvider } from '@/app/theme-provider';
import { useStartup } from '@/app/use-startup';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const startup = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {startup.status === 'ready' && (
            <Provider store={startup.store}>
              <AppShell />
            </Provider>
          )}
          {startup.status === 'failed' && (
            <ThemeProvider preference="system">
              <Screen>
                <EmptyState
                  icon="database-alert-outline"
                  title="Can't open your data"
                  message="Your device didn't let Castquill read its storage. Nothing has been changed or deleted."
                  action={{ label: 'Try again', onPress: startup.retry }}
                />
              </Screen>
            </ThemeProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
