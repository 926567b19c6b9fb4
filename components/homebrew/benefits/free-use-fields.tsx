import type { ReactElement } from 'react';

import { AmountField } from '@/components/homebrew/fields/amount-field';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { createOptions } from '@/components/homebrew/fields/options';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { REST_OPTIONS } from '@/constants/labels';
import type { SpellGrantTerms } from '@/types/feature';

const DEFAULT_FREE_USES = {
  none: undefined,
  limited: { count: 1, refresh: 'long' },
  atWill: 'atWill',
} satisfies Record<string, SpellGrantTerms['freeUses']>;

type FreeUseMode = keyof typeof DEFAULT_FREE_USES;

const MODE_OPTIONS = createOptions<FreeUseMode>({ none: 'No', limited: 'Limited', atWill: 'At will' });

interface FreeUseFieldsProps {
  terms: SpellGrantTerms;
  /** Receives the properties that changed. */
  onChange: (terms: SpellGrantTerms) => void;
}

export function FreeUseFields({ terms: { freeUses, isFreeOnly = false }, onChange }: FreeUseFieldsProps): ReactElement {
  const mode = typeof freeUses === 'object' ? 'limited' : (freeUses ?? 'none');

  function changeMode(nextMode: FreeUseMode): void {
    if (nextMode !== mode) onChange({ freeUses: DEFAULT_FREE_USES[nextMode], isFreeOnly: undefined });
  }

  return (
    <>
      <SingleChipField label="Cast without a slot" options={MODE_OPTIONS} value={mode} onChange={changeMode} />
      {typeof freeUses === 'object' && 'count' in freeUses && (
        <>
          <AmountField
            label="Free uses"
            scale="count"
            amount={freeUses.count}
            onChange={(count) => onChange({ freeUses: { ...freeUses, count } })}
          />
          <SingleChipField
            label="All come back on a"
            options={REST_OPTIONS}
            value={freeUses.refresh}
            onChange={(refresh) => onChange({ freeUses: { ...freeUses, refresh } })}
          />
        </>
      )}
      {freeUses && (
        <RowGroup>
          <SwitchRow
            title="Slots can cast it too"
            isOn={!isFreeOnly}
            onChange={(isOn) => onChange({ isFreeOnly: !isOn })}
          />
        </RowGroup>
      )}
    </>
  );
}
