import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { CustomItemForm } from '@/components/equipment/custom-item-form';
import type { ScreenProps } from '@/types/routes';

export function CustomItemScreen({ route: { params } }: ScreenProps<'CustomItem'>): ReactElement {
  return (
    <CharacterGate characterId={params.characterId} isForEditing>
      {(view) => <CustomItemForm view={view} inventoryId={params.inventoryId} />}
    </CharacterGate>
  );
}
