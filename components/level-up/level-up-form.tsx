import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TwoColumns } from '@/components/builder/two-columns';
import { ChangePreview } from '@/components/level-up/change-preview';
import { LevelFields } from '@/components/level-up/level-fields';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Emblem } from '@/components/ui/emblem';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { RADIUS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { addLevel, deriveSheet } from '@/rules';
import { storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { showToast } from '@/store/overlays';
import type { Character, LevelEntry } from '@/types/character';
import { formatClassLevels, preventBreakBeforeNumbers } from '@/utils/format';

export function LevelUpForm({ storedCharacter }: { storedCharacter: Character }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const content = useAppSelector(selectContent);
  // While the screen slides away it keeps showing this level, and a second tap adds no other.
  const [characterAtConfirm, setCharacterAtConfirm] = useState<Character>();
  const character = characterAtConfirm ?? storedCharacter;
  const [entry, setEntry] = useState<LevelEntry>({ classId: character.levels.at(-1)?.classId ?? '' });
  const result = addLevel(character, entry.classId, content, entry.hitDieRoll);
  const sheet = deriveSheet(character, content);
  const nextSheet = result.isAllowed ? deriveSheet(result.character, content) : sheet;
  const nextLevel = sheet.level + 1;
  const header = <ScreenHeader title="Level up" subtitle={character.name} leading="close" />;

  function confirmLevel(): void {
    if (!result.isAllowed || characterAtConfirm) return;
    setCharacterAtConfirm(character);
    dispatch(storeCharacter(result.character));
    if (nextSheet.openItems.length > 0) return navigation.replace('Choices', { characterId: character.id });
    dispatch(showToast(`${character.name} is now level ${nextLevel}.`));
    navigation.goBack();
  }

  if (sheet.level >= MAX_CHARACTER_LEVEL) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="crown-outline"
          title={`Level ${MAX_CHARACTER_LEVEL}`}
          message={`${character.name} has reached the highest level.`}
          action={{
            label: 'Edit build',
            onPress: () => navigation.replace('EditBuild', { characterId: character.id }),
          }}
        />
      </Screen>
    );
  }
  const decisions = (
    <>
      <Row gap="lg">
        <Emblem id={entry.classId} style={styles.emblem} />
        <Column isFlexible>
          <AppText variant="display">Level {nextLevel}</AppText>
          <AppText color="secondaryText">{preventBreakBeforeNumbers(formatClassLevels(nextSheet.classes))}</AppText>
        </Column>
      </Row>
      <LevelFields character={character} entry={entry} onChange={setEntry} />
    </>
  );
  const preview = result.isAllowed ? (
    <ChangePreview before={sheet} after={nextSheet} />
  ) : (
    <Notice icon="alert-outline" tone="danger" title={result.reason} />
  );
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <AppButton label={`Advance to level ${nextLevel}`} isDisabled={!result.isAllowed} onPress={confirmLevel} />
      }
    >
      <TwoColumns primary={decisions} secondary={preview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 72, height: 72, borderRadius: RADIUS.card },
});
