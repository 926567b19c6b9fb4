import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { EquipmentPage } from '@/components/equipment/equipment-page';
import type { ScreenProps } from '@/types/routes';

export function EquipmentScreen({ route: { params } }: ScreenProps<'Equipment'>): ReactElement {
  return <CharacterGate characterId={params.characterId}>{(view) => <EquipmentPage view={view} />}</CharacterGate>;
}
