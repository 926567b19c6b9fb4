import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { SpellBrowser } from '@/components/spells/spell-browser';
import { SpellPage } from '@/components/spells/spell-page';
import { Screen } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { officialContent } from '@/data/content';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSpell } from '@/hooks/use-content';
import { useDetailSelection } from '@/hooks/use-detail-selection';
import { useLayout } from '@/hooks/use-layout';

const [FIRST_SPELL] = officialContent.spells;

export function SpellListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, contentWidth } = useLayout();
  const [selectedId, selectSpell] = useDetailSelection((spellId) => {
    Keyboard.dismiss();
    navigation.navigate('SpellDetail', { spellId });
  });
  const [firstResultId, setFirstResultId] = useState(FIRST_SPELL.id);
  const selectedSpell = useSpell(selectedId ?? firstResultId) ?? FIRST_SPELL;
  const listWidth = isWide ? Math.round(contentWidth / 2) : contentWidth;

  return (
    <Screen isScrollable={false}>
      <SplitView listWidth={listWidth} detail={isWide && <SpellPage key={selectedSpell.id} spell={selectedSpell} />}>
        <SpellBrowser
          width={listWidth}
          selectedSpellId={isWide ? selectedSpell.id : undefined}
          onSelect={selectSpell}
          onFirstResult={isWide ? setFirstResultId : undefined}
        />
      </SplitView>
    </Screen>
  );
}
