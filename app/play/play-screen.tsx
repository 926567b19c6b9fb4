import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/account/sync-banner';
import { CharacterGate } from '@/components/characters/character-gate';
import { ConcentrationCheck } from '@/components/play/concentration-check';
import { DoubleTapGuard } from '@/components/play/double-tap-guard';
import { LastActionBar } from '@/components/play/last-action-bar';
import { PlayHeader } from '@/components/play/play-header';
import { PlayPanes } from '@/components/play/play-panes';
import { PlayOverlays } from '@/components/play/sheets/play-overlays';
import { TurnEffectBar } from '@/components/play/turn-effect-bar';
import { Screen } from '@/components/ui/screen';
import { useScreenAwake } from '@/hooks/play/use-screen-awake';
import { useAppSelector } from '@/hooks/use-store';
import { selectPlaySheet } from '@/store/play/selectors';
import type { Character } from '@/types/character';
import type { ScreenProps } from '@/types/routes';

function ActivePlay({ character }: { character: Character }): ReactElement | null {
  const sheet = useAppSelector((state) => selectPlaySheet(state, character.id));
  useScreenAwake();
  if (!sheet) return null;
  return (
    <Screen header={<PlayHeader name={character.name} sheet={sheet} />} isScrollable={false}>
      <SyncBanner />
      <DoubleTapGuard>
        <PlayPanes sheet={sheet} />
        <ConcentrationCheck sheet={sheet} />
        <View style={styles.bars}>
          <TurnEffectBar sheet={sheet} />
          <LastActionBar sheet={sheet} />
        </View>
      </DoubleTapGuard>
      <PlayOverlays characterId={character.id} />
    </Screen>
  );
}

export function PlayScreen({ route }: ScreenProps<'Play'>): ReactElement {
  return (
    <CharacterGate characterId={route.params.characterId} isForEditing>
      {({ character }) => <ActivePlay key={character.id} character={character} />}
    </CharacterGate>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', flexWrap: 'wrap' },
});
