import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { CatalogPage } from '@/components/equipment/catalog-page';
import type { ScreenProps } from '@/types/routes';

export function ItemCatalogScreen({ route: { params } }: ScreenProps<'ItemCatalog'>): ReactElement {
  return (
    <CharacterGate characterId={params.characterId} isForEditing>
      {({ character }) => <CatalogPage character={character} />}
    </CharacterGate>
  );
}
