import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import { BenefitsSection } from '@/components/homebrew/benefits/benefits-section';
import { MarkdownField } from '@/components/homebrew/fields/markdown-field';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { NameField } from '@/components/homebrew/fields/text-fields';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { useEditedClassId } from '@/hooks/homebrew/use-editor-session';
import { joinPath, useFormField } from '@/hooks/homebrew/use-form-field';
import { getClassLevelName } from '@/rules/homebrew/describe-formula';
import { SUBCLASS_LEVEL } from '@/rules/homebrew/third-casting';
import type { FeatureNoun } from '@/types/routes/homebrew';

function LevelField({ path }: { path: string }): ReactElement {
  const classId = useEditedClassId();
  const [level, setLevel] = useFormField<number>(path);
  return (
    <StepperRow
      label={classId === undefined ? 'Character level' : getClassLevelName(classId)}
      value={level}
      min={classId === undefined ? 1 : SUBCLASS_LEVEL}
      max={MAX_CHARACTER_LEVEL}
      onChange={setLevel}
    />
  );
}

/** Edits the subclass feature, species trait or choice option at `path`. */
export function FeatureForm({ path, noun }: { path: string; noun: FeatureNoun }): ReactElement {
  return (
    <>
      <NameField path={joinPath(path, 'name')} label={`${capitalize(noun)} name`} />
      {noun !== 'option' && <LevelField path={joinPath(path, 'level')} />}
      <MarkdownField path={joinPath(path, 'text')} label="What it does" />
      <BenefitsSection path={path} />
    </>
  );
}
