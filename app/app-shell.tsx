import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Portal, useTheme } from 'react-native-paper';

import { AppHosts } from '@/app/app-hosts';
import { ErrorBoundary } from '@/app/error-boundary';
import { createLinkingOptions } from '@/app/navigation/linking';
import { RootNavigator } from '@/app/navigation/root-navigator';
import { ThemeProvider } from '@/app/theme-provider';
import { THEMES } from '@/app/themes';
import { StorageAlerts } from '@/components/storage/storage-alerts';
import { Deferred } from '@/components/ui/deferred';
import { Toast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';

function ThemedNavigation(): ReactElement {
  const { systemSearch } = useServices();
  const theme = THEMES[useTheme().dark ? 'dark' : 'light'].navigation;
  return (
    <NavigationContainer theme={theme} linking={createLinkingOptions(systemSearch)} documentTitle={{ enabled: false }}>
      {/* A host inside the container lets sheets and dialogs navigate. */}
      <Portal.Host>
        <RootNavigator />
        <Deferred>
          <AppHosts />
        </Deferred>
      </Portal.Host>
    </NavigationContainer>
  );
}

export function AppShell(): ReactElement {
  const { crashReporter } = useServices();
  const themePreference = useAppSelector((state) => state.preferences.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <StorageAlerts>
        <ErrorBoundary onError={crashReporter.reportError}>
          <ThemedNavigation />
        </ErrorBoundary>
      </StorageAlerts>
      <Toast />
    </ThemeProvider>
  );
}
