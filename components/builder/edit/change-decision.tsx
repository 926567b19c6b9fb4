import type { ReactElement } from 'react';

import { PendingEditScreen } from '@/components/builder/edit/pending-edit-screen';
import type { EditorProps } from '@/components/builder/editor-props';
import { formatPointsLeft, ScoresEditor } from '@/components/builder/scores-editor';
import { LevelFields } from '@/components/level-up/level-fields';
import { OptionPicker } from '@/components/options/option-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollColumn } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { findScoresProblem } from '@/store/builder/draft-edits';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { DecisionTarget } from '@/types/routes/builder';

const TITLES = { species: 'Change species', background: 'Change background', scores: 'Ability scores' };

function LevelEditor({ character, levelIndex, onChange }: EditorProps & { levelIndex: number }): ReactElement {
  const navigation = useAppNavigation();
  const { name, levels } = character;
  const entry = levels.at(levelIndex);
  if (!entry) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="stairs-down"
          title="Level removed"
          message={`${name} no longer has level ${levelIndex + 1}.`}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </ScrollColumn>
    );
  }
  return (
    <ScrollColumn>
      <LevelFields
        character={{ ...character, levels: levels.slice(0, levelIndex) }}
        entry={entry}
        isFirstLevel={levelIndex === 0}
        onChange={(next) =>
          onChange({ ...character, levels: levels.map((old, index) => (index === levelIndex ? next : old)) })
        }
      />
    </ScrollColumn>
  );
}

function DecisionEditor({ target, character, onChange }: EditorProps & { target: DecisionTarget }): ReactElement {
  switch (target.kind) {
    case 'species':
      return (
        <OptionPicker
          kind="species"
          selectedId={character.speciesId}
          onSelect={(speciesId) => onChange({ ...character, speciesId })}
        />
      );
    case 'background':
      return (
        <OptionPicker
          kind="background"
          selectedId={character.backgroundId}
          classId={character.levels[0]?.classId}
          onSelect={(backgroundId) => onChange({ ...character, backgroundId })}
        />
      );
    case 'scores':
      return <ScoresEditor character={character} onChange={onChange} />;
    case 'level':
      return <LevelEditor character={character} levelIndex={target.levelIndex} onChange={onChange} />;
  }
}

interface ChangeDecisionProps {
  character: Character;
  target: DecisionTarget;
}

export function ChangeDecision({ character, target }: ChangeDecisionProps): ReactElement {
  const content = useAppSelector(selectContent);
  return (
    <PendingEditScreen
      title={target.kind === 'level' ? `Change level ${target.levelIndex + 1}` : TITLES[target.kind]}
      character={character}
      findProblem={target.kind === 'scores' ? (edited) => findScoresProblem(edited, content) : undefined}
      getStatus={target.kind === 'scores' ? formatPointsLeft : undefined}
    >
      {(editorProps) => <DecisionEditor {...editorProps} target={target} />}
    </PendingEditScreen>
  );
}
