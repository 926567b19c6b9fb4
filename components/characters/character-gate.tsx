import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCharacterView } from '@/hooks/sheet/use-character-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import type { CharacterView } from '@/store/sheet/selectors';

interface CharacterGateProps {
  characterId: string;
  /** Shows the locked state for a read-only character. */
  isForEditing?: boolean;
  children: (view: CharacterView) => ReactElement;
}

/** Renders a character's screen, or in its place the reason that the character is unavailable. */
export function CharacterGate({ characterId, isForEditing, children }: CharacterGateProps): ReactElement {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const view = useCharacterView(characterId);
  if (view && !(isForEditing && view.isReadOnly)) return children(view);

  return (
    <Screen header={<ScreenHeader />}>
      {view ? (
        <EmptyState
          icon="lock-outline"
          title="Read-only"
          message={`Subscribe to edit ${view.character.name}. Nothing has been deleted.`}
          action={{ label: 'See plans', onPress: () => openPaywall('characters') }}
        />
      ) : (
        <EmptyState
          icon="account-question-outline"
          title="Character not found"
          message="This character was deleted, perhaps on another device."
          action={{
            label: 'Back to characters',
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Characters', params: { screen: 'CharacterOverview', pop: true } }),
          }}
        />
      )}
    </Screen>
  );
}
