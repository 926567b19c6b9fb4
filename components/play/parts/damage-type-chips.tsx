import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import type { DamageType } from '@/types/game';

interface DamageTypeChipsProps {
  damageTypes: DamageType[];
  selectedType?: DamageType;
  onChange: (damageType: DamageType | undefined) => void;
}

export function DamageTypeChips({ damageTypes, selectedType, onChange }: DamageTypeChipsProps): ReactElement[] {
  return damageTypes.map((type) => (
    <AppChip
      key={type}
      label={capitalize(type)}
      isSelected={type === selectedType}
      onPress={() => onChange(type === selectedType ? undefined : type)}
    />
  ));
}
