import type { ReactElement } from 'react';

import { useAbilityColumnCount } from '@/components/breakdown/use-ability-column-count';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { ValueTile } from '@/components/breakdown/value-tile';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';

export function SaveSection({ sheet, onOpenValue }: ValueSourceProps): ReactElement {
  const columnCount = useAbilityColumnCount();
  return (
    <Section title="Saving throws">
      <Grid columnCount={columnCount} gap="sm">
        {ABILITIES.map((ability) => {
          const valueKey = `save.${ability}`;
          const isProficient = sheet.proficiencies.some(({ target }) => target === valueKey);
          return (
            <ValueTile
              key={ability}
              sheet={sheet}
              onOpenValue={onOpenValue}
              valueKey={valueKey}
              label={ABILITY_NAMES[ability]}
              isProficient={isProficient}
            />
          );
        })}
      </Grid>
    </Section>
  );
}
