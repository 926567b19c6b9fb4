import type { ReactElement } from 'react';

import { AbilityGrid } from '@/components/breakdown/ability-grid';
import { StatOverview } from '@/components/breakdown/stat-overview';
import { ValueTile } from '@/components/breakdown/value-tile';
import { ColumnPair } from '@/components/sheet/column-pair';
import { EquipmentSection } from '@/components/sheet/equipment-section';
import { SpellcastingSection } from '@/components/sheet/spellcasting-section';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { Deferred } from '@/components/ui/deferred';
import { Grid } from '@/components/ui/grid';
import { Section } from '@/components/ui/section';

const KEY_VALUE_LABELS = {
  ac: 'Armor',
  'hp.max': 'HP',
  initiative: 'Init',
  'speed.walk': 'Speed',
  proficiency: 'Prof',
};

export function StatsTab({ view, width, onOpenValue }: SheetTabProps): ReactElement {
  const source = { sheet: view.sheet, onOpenValue };
  return (
    <ColumnPair
      width={width}
      first={
        <>
          <Grid columnCount={Object.keys(KEY_VALUE_LABELS).length} gap="sm">
            {Object.entries(KEY_VALUE_LABELS).map(([valueKey, label]) => (
              <ValueTile key={valueKey} {...source} valueKey={valueKey} label={label} />
            ))}
          </Grid>
          <Section title="Abilities">
            <AbilityGrid {...source} />
          </Section>
          <Deferred>
            <SpellcastingSection view={view} onOpenValue={onOpenValue} />
            <EquipmentSection view={view} onOpenValue={onOpenValue} />
          </Deferred>
        </>
      }
      second={
        <Deferred>
          <StatOverview {...source} />
        </Deferred>
      }
    />
  );
}
