import type { ReactElement } from 'react';

import { SpellPage } from '@/components/spells/spell-page';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSpell } from '@/hooks/use-content';
import type { ScreenProps } from '@/types/routes';

export function SpellScreen({ route }: ScreenProps<'SpellDetail'>): ReactElement {
  const navigation = useAppNavigation();
  const spell = useSpell(route.params.spellId);
  const goBack = (): void => navigation.goBack();

  if (!spell) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="book-remove-outline"
          title="Spell not found"
          message="This spell isn't in your spellbook. It may be homebrew that was deleted, or that is on another device."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <SpellPage key={spell.id} spell={spell} onBack={goBack} />
    </Screen>
  );
}
