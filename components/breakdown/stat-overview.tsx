import type { ReactElement } from 'react';

import { SaveSection } from '@/components/breakdown/save-section';
import { SkillSection } from '@/components/breakdown/skill-section';
import { TraitSections } from '@/components/breakdown/trait-sections';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { Column } from '@/components/ui/stack';

/** Saves, skills, defenses, senses, speeds and DCs, each under its own heading. */
export function StatOverview(props: ValueSourceProps): ReactElement {
  return (
    <Column gap="lg">
      <SaveSection {...props} />
      <SkillSection {...props} />
      <TraitSections {...props} />
    </Column>
  );
}
