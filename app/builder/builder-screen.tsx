import type { ReactElement } from 'react';

import { BuilderSteps } from '@/components/builder/builder-steps';
import { CharacterGate } from '@/components/characters/character-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDraft } from '@/hooks/builder/use-draft';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ScreenProps } from '@/types/routes';

export function BuilderScreen({ route }: ScreenProps<'Builder'>): ReactElement {
  const navigation = useAppNavigation();
  const { characterId } = route.params;
  const { draft, isStored } = useDraft(characterId);
  if (draft) return <BuilderSteps draft={draft} isStored={isStored} />;

  // The draft was finished or deleted, here or on another device.
  return (
    <CharacterGate characterId={characterId}>
      {({ character }) => (
        <Screen header={<ScreenHeader leading="close" />}>
          <EmptyState
            icon="check-bold"
            title="Character saved"
            message={`${character.name} is ready for adventure.`}
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        </Screen>
      )}
    </CharacterGate>
  );
}
