import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, createURL, getInitialURL } from 'expo-linking';

import type { SystemSearch } from '@/services/system-search/types';
import type { RouteParams } from '@/types/routes';

const SPELL_PATH_PATTERN = /^\/?spells\/[^/]+$/;

/** Opens `castquill://spells/<id>`, from a link or from the device's search. No other screen can be linked to. */
export function createLinkingOptions(systemSearch: SystemSearch): LinkingOptions<RouteParams> {
  return {
    prefixes: ['castquill://', createURL('/')],
    config: {
      screens: {
        Tabs: {
          screens: {
            Spells: { initialRouteName: 'SpellList', screens: { SpellList: '', SpellDetail: 'spells/:spellId' } },
          },
        },
      },
    } as LinkingOptions<RouteParams>['config'],
    getStateFromPath: (path, options) => (SPELL_PATH_PATTERN.test(path) ? getStateFromPath(path, options) : undefined),
    getInitialURL: () => systemSearch.takeLaunchUrl() ?? getInitialURL(),
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromSearch = systemSearch.subscribeToOpenedUrls(listener);
      return () => {
        subscription.remove();
        unsubscribeFromSearch();
      };
    },
  };
}
