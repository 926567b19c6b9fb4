import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { SheetPage } from '@/components/sheet/sheet-page';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import type { ScreenProps } from '@/types/routes';

export function SheetScreen({ route: { params } }: ScreenProps<'Sheet'>): ReactElement {
  const navigation = useAppNavigation();
  const { contentWidth } = useLayout();
  return (
    <CharacterGate characterId={params.characterId}>
      {(view) => (
        <Screen isScrollable={false}>
          <SheetPage key={view.character.id} view={view} width={contentWidth} onBack={() => navigation.goBack()} />
        </Screen>
      )}
    </CharacterGate>
  );
}
