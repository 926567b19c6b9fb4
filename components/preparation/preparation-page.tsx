import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { PreparationList } from '@/components/preparation/preparation-list';
import { PreparationStatus } from '@/components/preparation/preparation-status';
import { SpellPage } from '@/components/spells/spell-page';
import { Column } from '@/components/ui/stack';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SplitView } from '@/components/ui/split-view';
import { SPACING } from '@/constants/theme';
import { usePreparation } from '@/hooks/sheet/use-preparation';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSpell } from '@/hooks/use-content';
import { useLayout } from '@/hooks/use-layout';
import type { CharacterView } from '@/store/sheet/selectors';
import type { ClassSpellcasting } from '@/types/sheet';

interface PreparationPageProps {
  view: CharacterView;
  casting: ClassSpellcasting;
}

export function PreparationPage({ view, casting }: PreparationPageProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isShort, contentWidth } = useLayout();
  const preparation = usePreparation(view, casting.classId);
  const [selectedId, setSelectedId] = useState<string>(preparation.spells[0]?.id ?? '');
  const selectedSpell = useSpell(selectedId);
  const hasDetailPane = isWide && !isShort;
  const status = <PreparationStatus casting={casting} preparation={preparation} />;

  function openSpell(spellId: string): void {
    Keyboard.dismiss();
    setSelectedId(spellId);
    if (!hasDetailPane) navigation.navigate('SpellDetail', { spellId });
  }

  // A low window has no room for a footer, so its header holds the status.
  const header = (
    <ScreenHeader title={`${casting.className} spells`} subtitle={view.character.name}>
      {isShort && (
        <Column isFlexible style={styles.headerStatus}>
          {status}
        </Column>
      )}
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header} footer={!isShort && status}>
      <SplitView
        listWidth={Math.round(contentWidth / 2)}
        detail={hasDetailPane && selectedSpell && <SpellPage spell={selectedSpell} />}
      >
        <PreparationList casting={casting} preparation={preparation} onOpenSpell={openSpell} />
      </SplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerStatus: { flexGrow: 1.5, paddingRight: SPACING.sm },
});
