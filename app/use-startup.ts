import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services';
import { type AppStore, openStore } from '@/store';

const FONT_ASSETS = {
  Cinzel_700Bold,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

type Startup = { status: 'loading' } | { status: 'ready'; store: AppStore } | { status: 'failed'; retry: () => void };

/** Loads the fonts and the stored data, with the splash screen up until both are done. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    function loadStore(): void {
      openStore(services).then(
        (store) => setStartup({ status: 'ready', store }),
        (error: unknown) => {
          services.crashReporter.reportError(error);
          setStartup({ status: 'failed', retry: loadStore });
        },
      );
    }
    loadStore();
  }, [services]);

  const isDone = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';
  useEffect(() => {
    if (isDone) hideSplashScreen();
  }, [isDone]);

  return isDone ? startup : { status: 'loading' };
}
