import type { ReactElement } from 'react';

import { ReadOnlyNotice } from '@/components/characters/read-only-notice';
import { OpenChoicesNotice } from '@/components/choices/open-choices-notice';
import { AppButton } from '@/components/ui/app-button';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CharacterView } from '@/store/sheet/selectors';

/** Play and Level up, then whatever needs the player's attention. */
export function SheetActions({ view: { character, sheet, isReadOnly } }: { view: CharacterView }): ReactElement {
  const navigation = useAppNavigation();
  const params = { characterId: character.id };
  const canLevelUp = sheet.level < MAX_CHARACTER_LEVEL;
  if (isReadOnly) return <ReadOnlyNotice />;

  return (
    <Column gap="md">
      <Grid columnCount={canLevelUp ? 2 : 1} gap="sm">
        <AppButton label="Play" icon="sword-cross" isCompact onPress={() => navigation.navigate('Play', params)} />
        {canLevelUp && (
          <AppButton
            label="Level up"
            icon="chevron-double-up"
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('LevelUp', params)}
          />
        )}
      </Grid>
      <OpenChoicesNotice sheet={sheet} />
      {sheet.multiclassWarnings.length > 0 && (
        <Notice
          icon="alert-outline"
          tone="danger"
          title="Multiclass prerequisite not met"
          message={sheet.multiclassWarnings.join(' ')}
          onPress={() => navigation.navigate('EditBuild', params)}
        />
      )}
    </Column>
  );
}
