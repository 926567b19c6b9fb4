import type { ReactElement } from 'react';

import { SelectableRow } from '@/components/choices/selectable-row';
import { formatPackage, formatPackageLetter } from '@/components/options/equipment-format';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { Background, ClassDef, EquipmentPackage } from '@/types/character-option';

interface PackagePickerProps {
  owner?: ClassDef | Background;
  /** Default: the first package. */
  selectedId?: string;
  onSelect: (packageId: string) => void;
}

/** "gold", "gear", or "gear A" when several packages have items. */
function describePackage(packages: EquipmentPackage[], packageIndex: number): string {
  if (packages[packageIndex].items.length === 0) return 'gold';
  const gearCount = packages.filter(({ items }) => items.length > 0).length;
  return gearCount > 1 ? `gear ${formatPackageLetter(packageIndex)}` : 'gear';
}

export function PackagePicker({ owner, selectedId, onSelect }: PackagePickerProps): ReactElement | null {
  const index = useContentIndex();
  if (!owner || owner.startingEquipment.length === 0) return null;
  const packages = owner.startingEquipment;
  const selectedPackage = packages.find(({ id }) => id === selectedId) ?? packages[0];
  return (
    <Section title={`${owner.name} equipment`}>
      <RowGroup>
        {packages.map((entry, packageIndex) => (
          <SelectableRow
            key={entry.id}
            role="radio"
            title={`${owner.name} ${describePackage(packages, packageIndex)}`}
            subtitle={formatPackage(entry, index)}
            isSelected={entry === selectedPackage}
            onPress={() => onSelect(entry.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
