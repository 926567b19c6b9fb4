import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { PreparationPage } from '@/components/preparation/preparation-page';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CharacterView } from '@/store/sheet/selectors';
import type { ScreenProps } from '@/types/routes';

export function PrepareSpellsScreen({ route: { params } }: ScreenProps<'PrepareSpells'>): ReactElement {
  const navigation = useAppNavigation();

  function renderPage(view: CharacterView): ReactElement {
    const casting = view.sheet.spellcasting.find(({ classId }) => classId === params.classId);
    if (casting) return <PreparationPage view={view} casting={casting} />;
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="book-remove-outline"
          title="No spells to prepare"
          message={`${view.character.name} no longer casts spells with this class.`}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <CharacterGate characterId={params.characterId} isForEditing>
      {renderPage}
    </CharacterGate>
  );
}
