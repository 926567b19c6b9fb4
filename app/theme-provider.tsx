import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { THEMES } from '@/app/themes';
import { renderPaperIcon } from '@/components/ui/icon';
import { PALETTES } from '@/constants/theme';
import { PaletteContext } from '@/hooks/use-palette';
import type { Preferences } from '@/store/preferences';

const PAPER_SETTINGS = { icon: renderPaperIcon };

interface ThemeProviderProps {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    // The keyboard, pickers and share sheet follow this.
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <PaperProvider theme={THEMES[scheme].paper} settings={PAPER_SETTINGS}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
