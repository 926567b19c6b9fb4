import type { ReactElement } from 'react';

import { TwoColumns } from '@/components/builder/two-columns';
import { HomebrewEntryButton } from '@/components/homebrew/homebrew-entry-button';
import type { TaggedOption } from '@/components/options/option-entries';
import { OptionOverview } from '@/components/options/option-overview';
import { OptionRules } from '@/components/options/option-rules';

interface OptionPageProps {
  option: TaggedOption;
  /** Keeps one column in a wide window, for the pane beside a list. */
  isSingleColumn?: boolean;
}

export function OptionPage({ option, isSingleColumn }: OptionPageProps): ReactElement {
  const { kind, entry } = option;
  return (
    <TwoColumns
      isSingleColumn={isSingleColumn}
      primary={<OptionOverview option={option} />}
      secondary={
        <>
          <OptionRules option={option} />
          {kind !== 'class' && kind !== 'invocation' && <HomebrewEntryButton kind={kind} entry={entry} />}
        </>
      }
    />
  );
}
