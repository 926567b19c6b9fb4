import type { ReactElement } from 'react';

import { AmountField } from '@/components/homebrew/fields/amount-field';
import { DropdownField, MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { DAMAGE_TYPE_OPTIONS, ROLL_KIND_OPTIONS } from '@/components/homebrew/fields/options';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FeatureRoll } from '@/types/feature';
import type { RollKind } from '@/types/game';

const KIND_OPTIONS = [{ value: undefined, label: 'No roll' }, ...ROLL_KIND_OPTIONS];
const DEFAULT_DIE_SIZE = 6;

interface ActionRollFieldsProps {
  roll?: FeatureRoll;
  onChange: (roll?: FeatureRoll) => void;
}

export function ActionRollFields({ roll, onChange }: ActionRollFieldsProps): ReactElement {
  function changeKind(kind?: RollKind): void {
    if (kind === roll?.kind) return;
    const { dice, bonus } = roll ?? { dice: { count: 1, size: DEFAULT_DIE_SIZE } };
    onChange(kind && { kind, dice, bonus });
  }

  const kindField = <DropdownField label="Roll" options={KIND_OPTIONS} value={roll?.kind} onChange={changeKind} />;
  if (!roll) return kindField;

  const { kind, dice, bonus = 0, damageTypes = [], isSelf = false } = roll;
  return (
    <>
      {kindField}
      <AmountField
        label="Number of dice"
        scale="count"
        amount={dice?.count ?? 0}
        onChange={(count) =>
          onChange({ ...roll, dice: count === 0 ? undefined : { size: DEFAULT_DIE_SIZE, ...dice, count } })
        }
      />
      {dice && (
        <AmountField
          label="Die"
          scale="dieSize"
          amount={dice.size}
          onChange={(size) => onChange({ ...roll, dice: { ...dice, size } })}
        />
      )}
      <AmountField
        label="Bonus"
        scale="bonus"
        amount={bonus}
        onChange={(amount) => onChange({ ...roll, bonus: amount })}
      />
      {kind === 'damage' && (
        <MultiDropdownField
          label="Damage type"
          options={DAMAGE_TYPE_OPTIONS}
          values={damageTypes}
          onChange={(types) => onChange({ ...roll, damageTypes: types })}
        />
      )}
      {(kind === 'healing' || kind === 'temporaryHp') && (
        <RowGroup>
          <SwitchRow title="Goes to the user" isOn={isSelf} onChange={(isOn) => onChange({ ...roll, isSelf: isOn })} />
        </RowGroup>
      )}
    </>
  );
}
