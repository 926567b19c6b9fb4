import type { ReactElement } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { Row } from '@/components/ui/stack';
import type { ActiveEffectDef } from '@/types/effect';

interface VariantPickerProps {
  activeEffect?: ActiveEffectDef;
  /** Default: the first variant. */
  variantId?: string;
  onChange: (variantId: string) => void;
}

export function VariantPicker({ activeEffect, variantId, onChange }: VariantPickerProps): ReactElement | null {
  const variants = activeEffect?.variants;
  if (!variants?.length) return null;
  return (
    <Row isWrapping>
      {variants.map(({ id, name }) => (
        <AppChip key={id} label={name} isSelected={id === (variantId ?? variants[0].id)} onPress={() => onChange(id)} />
      ))}
    </Row>
  );
}
