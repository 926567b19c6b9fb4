import type { ReactElement } from 'react';

import { StatBlockCard } from '@/components/creatures/stat-block-card';
import { RulesText } from '@/components/markdown/rules-text';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { type ChoiceOption, resolveStatBlock } from '@/rules';
import { findInlineOption } from '@/rules/progression/selection-checks';
import type { ChoiceDef } from '@/types/feature';

interface OptionRulesBodyProps {
  definition: ChoiceDef;
  option: ChoiceOption;
}

/** An option's rules text, or its stat block when it is a beast form. */
export function OptionRulesBody({ definition, option }: OptionRulesBodyProps): ReactElement {
  const { creatures } = useContentIndex();
  const creature = creatures.get(findInlineOption(definition, option.id)?.creatureId ?? '');
  if (!creature) return <RulesText markdown={option.text ?? ''} />;
  return <StatBlockCard statBlock={resolveStatBlock(creature)} isForm />;
}
