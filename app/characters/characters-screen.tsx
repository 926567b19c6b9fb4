import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SyncBanner } from '@/components/account/sync-banner';
import { FirstCharacterPrompt } from '@/components/characters/first-character-prompt';
import { NewCharacterAction } from '@/components/characters/new-character-action';
import { Roster } from '@/components/characters/roster';
import { SheetPage } from '@/components/sheet/sheet-page';
import { Deferred } from '@/components/ui/deferred';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SplitView } from '@/components/ui/split-view';
import { useStartBuilder } from '@/hooks/builder/use-start-builder';
import { useCharacterView } from '@/hooks/sheet/use-character-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDetailSelection } from '@/hooks/use-detail-selection';
import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { useLayout } from '@/hooks/use-layout';
import { selectListedCharacters } from '@/store/sheet/selectors';
import type { Character } from '@/types/character';

const MAX_LIST_WIDTH = 372;

export function CharacterOverviewScreen(): ReactElement {
  const navigation = useAppNavigation();
  const startBuilder = useStartBuilder();
  const { isWide, contentWidth } = useLayout();
  const characters = useFocusedSelector(selectListedCharacters);
  const [selectedId, selectCharacter] = useDetailSelection((characterId) => {
    if (characters.some(({ id }) => id === characterId)) navigation.navigate('Sheet', { characterId });
  });
  const selected = characters.find(({ id }) => id === selectedId) ?? characters.find(({ draft }) => !draft);
  const view = useCharacterView(isWide ? selected?.id : undefined);
  const listWidth = view ? Math.min(MAX_LIST_WIDTH, Math.round(contentWidth / 2)) : contentWidth;

  function openCharacter({ id, draft }: Character): void {
    Keyboard.dismiss();
    if (draft) navigation.navigate('Builder', { characterId: id });
    else selectCharacter(id);
  }

  return (
    <Screen isScrollable={false}>
      <SplitView
        listWidth={listWidth}
        detail={view && <SheetPage key={view.character.id} view={view} width={contentWidth - listWidth} />}
      >
        <ScreenHeader title="Characters" leading="none">
          <IconAction icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
          <NewCharacterAction onPress={startBuilder} />
        </ScreenHeader>
        <SyncBanner />
        <Deferred>
          {characters.length === 0 ? (
            <FirstCharacterPrompt onCreate={startBuilder} />
          ) : (
            <Roster
              characters={characters}
              width={listWidth}
              selectedId={view?.character.id}
              onOpen={openCharacter}
              onCreate={startBuilder}
            />
          )}
        </Deferred>
      </SplitView>
    </Screen>
  );
}
