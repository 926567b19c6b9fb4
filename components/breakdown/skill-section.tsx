import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { ValueRow } from '@/components/breakdown/value-row';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SKILL_ABILITIES, SKILL_IDS } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';

const RANK_ICONS = { proficient: 'rhombus', expertise: 'rhombus-split' } as const;
const RANK_NAMES = { proficient: 'Proficient', expertise: 'Expertise' } as const;

export function SkillSection({ sheet, onOpenValue }: ValueSourceProps): ReactElement {
  return (
    <Section title="Skills">
      <RowGroup>
        {SKILL_IDS.map((skillId) => {
          const valueKey = `skill.${skillId}`;
          const proficiency = sheet.proficiencies.find(({ target }) => target === valueKey);
          return (
            <ValueRow
              key={skillId}
              sheet={sheet}
              onOpenValue={onOpenValue}
              valueKey={valueKey}
              subtitle={joinFacts([
                ABILITY_NAMES[SKILL_ABILITIES[skillId]],
                proficiency && `${RANK_NAMES[proficiency.rank]} (${proficiency.sourceLabel})`,
              ])}
              leading={
                <Icon
                  name={proficiency ? RANK_ICONS[proficiency.rank] : 'rhombus-outline'}
                  size={18}
                  color={proficiency ? 'goldText' : 'secondaryText'}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
