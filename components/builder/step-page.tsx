import type { ReactElement } from 'react';

import type { EditorProps } from '@/components/builder/editor-props';
import { ScoresEditor } from '@/components/builder/scores-editor';
import { SummaryStep } from '@/components/builder/summary-step';
import { OptionPicker } from '@/components/options/option-picker';
import { useAppSelector } from '@/hooks/use-store';
import { setDraftBackground, setDraftClass } from '@/store/builder/draft-edits';
import type { BuilderStepId } from '@/store/builder/steps';
import { selectContent } from '@/store/content';

interface StepPageProps extends EditorProps {
  stepId: BuilderStepId;
  nameError?: string;
}

export function StepPage({ stepId, character: draft, nameError, onChange }: StepPageProps): ReactElement {
  const content = useAppSelector(selectContent);
  const classId = draft.levels[0]?.classId;
  switch (stepId) {
    case 'class':
      return (
        <OptionPicker
          kind="class"
          selectedId={classId}
          onSelect={(id) => onChange(setDraftClass(draft, id, content))}
        />
      );
    case 'species':
      return (
        <OptionPicker
          kind="species"
          selectedId={draft.speciesId}
          onSelect={(speciesId) => onChange({ ...draft, speciesId })}
        />
      );
    case 'background':
      return (
        <OptionPicker
          kind="background"
          selectedId={draft.backgroundId}
          classId={classId}
          onSelect={(id) => onChange(setDraftBackground(draft, id, content))}
        />
      );
    case 'scores':
      return <ScoresEditor character={draft} onChange={onChange} />;
    case 'summary':
      return <SummaryStep character={draft} nameError={nameError} onChange={onChange} />;
  }
}
