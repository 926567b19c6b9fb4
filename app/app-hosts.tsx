import type { ReactElement } from 'react';

import { usePreload } from '@/app/use-preload';
import { AccountHost } from '@/components/account/account-host';
import { TextDiceRollSheet } from '@/components/dice/text-dice-roll-sheet';
import { RuleSheet } from '@/components/glossary/rule-sheet';
import { SystemSearchIndexer } from '@/components/spells/system-search-indexer';

/** The sheets and background tasks that belong to no screen. None is needed for the first frame. */
export function AppHosts(): ReactElement {
  usePreload();
  return (
    <>
      <RuleSheet />
      <TextDiceRollSheet />
      <AccountHost />
      <SystemSearchIndexer />
    </>
  );
}
