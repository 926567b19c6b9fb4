import type { ReactElement } from 'react';

import { SelectableRow } from '@/components/choices/selectable-row';
import { formatPackage, formatPackageLetter } from '@/components/options/equipment-format';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { Background, ClassDef } from '@/types/character-option';

interface PackagePickerProps {
  owner?: ClassDef | Background;
  /** Default: the first package. */
  selectedId?: string;
  onSelect: (packageId: string) => void;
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
            title={
              entry.items.length > 0 ? `${owner.name} gear ${formatPackageLetter(packageIndex)}` : `${owner.name} gold`
            }
            subtitle={formatPackage(entry, index)}
            isSelected={entry === selectedPackage}
            onPress={() => onSelect(entry.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
