import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type CustomItemValues, MAX_ITEM_CHARGES } from '@/components/equipment/custom-item-schema';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';

const REFRESH_OPTIONS = [
  { value: 'short', label: 'Short Rest' },
  { value: 'long', label: 'Long Rest' },
] as const;

/** Whether a custom item is equipped, its attunement and its charges. */
export function UsageFields(): ReactElement {
  const equipped = useController<CustomItemValues, 'isEquipped'>({ name: 'isEquipped' }).field;
  const requirement = useController<CustomItemValues, 'requiresAttunement'>({ name: 'requiresAttunement' }).field;
  const attuned = useController<CustomItemValues, 'isAttuned'>({ name: 'isAttuned' }).field;
  const charges = useController<CustomItemValues, 'chargeCount'>({ name: 'chargeCount' }).field;
  const refresh = useController<CustomItemValues, 'chargeRefresh'>({ name: 'chargeRefresh' }).field;
  return (
    <Section title="Use">
      <RowGroup>
        <SwitchRow
          title="Equipped"
          subtitle="Bonuses count while it is worn or held."
          isOn={equipped.value}
          onChange={equipped.onChange}
        />
        <SwitchRow title="Requires attunement" isOn={requirement.value} onChange={requirement.onChange} />
        {requirement.value && <SwitchRow title="Attuned" isOn={attuned.value} onChange={attuned.onChange} />}
        <ListRow
          title="Charges"
          subtitle={charges.value > 0 ? 'Refilled by the rest below' : 'Adds a counter to Play'}
          accessory={
            <Stepper label="charges" value={charges.value} min={0} max={MAX_ITEM_CHARGES} onChange={charges.onChange} />
          }
        />
      </RowGroup>
      {charges.value > 0 && (
        <SegmentedControl options={REFRESH_OPTIONS} value={refresh.value} onChange={refresh.onChange} />
      )}
    </Section>
  );
}
