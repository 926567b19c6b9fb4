import without from 'lodash/without';
import type { ReactElement } from 'react';

import { BenefitList } from '@/components/homebrew/benefits/benefit-list';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { createCapitalizedOptions, createOptions } from '@/components/homebrew/fields/options';
import { RemovableRows } from '@/components/homebrew/fields/removable-rows';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { CONDITION_IDS } from '@/constants/game';
import { useDescriptionContext } from '@/hooks/homebrew/use-editor-session';
import { useOptionalFormField } from '@/hooks/homebrew/use-form-field';
import { describeEffect } from '@/rules/homebrew/describe-effect';
import type { ActiveEffectDef } from '@/types/effect';

const NEW_ACTIVE_EFFECT: ActiveEffectDef = { effects: [], endsOn: 'short' };
const CONDITION_OPTIONS = createCapitalizedOptions(without(CONDITION_IDS, 'exhaustion'));
const END_OPTIONS = createOptions({ short: 'Any rest', long: 'A Long Rest', manual: 'No rest' });

export function ActiveEffectFields(): ReactElement {
  const { index } = useDescriptionContext();
  const [activeEffect, setActiveEffect, setIsEnabled] = useOptionalFormField('activeEffect', NEW_ACTIVE_EFFECT);
  const variantRows = activeEffect?.variants?.map((variant) => ({
    text: variant.name,
    detail: variant.effects.map((effect) => describeEffect(effect, index)).join(' · '),
    onRemove: () => {
      const variants = without(activeEffect.variants, variant);
      setActiveEffect({ ...activeEffect, variants: variants.length > 0 ? variants : undefined });
    },
  }));

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Changes its target's numbers"
          subtitle="Like Mage Armor or Bless, it can be switched on in Play."
          isOn={activeEffect !== undefined}
          onChange={setIsEnabled}
        />
      </RowGroup>
      {activeEffect && (
        <>
          <BenefitList path="activeEffect" isEffectsOnly />
          <RemovableRows rows={variantRows ?? []} />
          <MultiDropdownField
            label="Conditions that it gives"
            placeholder="None"
            options={CONDITION_OPTIONS}
            values={activeEffect.conditions ?? []}
            onChange={(conditions) => setActiveEffect({ ...activeEffect, conditions })}
          />
          <SingleChipField
            label="Ended by"
            options={END_OPTIONS}
            value={activeEffect.endsOn}
            onChange={(endsOn) => setActiveEffect({ ...activeEffect, endsOn })}
          />
        </>
      )}
    </>
  );
}
