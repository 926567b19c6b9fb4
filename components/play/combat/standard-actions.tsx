import type { ReactElement } from 'react';

import { RuleChips } from '@/components/play/parts/rule-chips';
import { Section } from '@/components/ui/section';
import type { TurnFilter } from '@/rules';

const GLOSSARY_IDS_BY_FILTER: Partial<Record<TurnFilter, string[]>> = {
  action: ['dash', 'disengage', 'dodge', 'help', 'hide', 'influence', 'ready', 'search', 'study', 'utilize'],
  reaction: ['opportunity-attacks', 'ready'],
};

/** What every creature can do with the filtered part of its turn. */
export function StandardActions({ filter }: { filter: TurnFilter }): ReactElement | null {
  const entryIds = GLOSSARY_IDS_BY_FILTER[filter];
  if (!entryIds) return null;
  return (
    <Section title="Anyone can">
      <RuleChips entryIds={entryIds} />
    </Section>
  );
}
