import type { ComponentType, ReactElement } from 'react';

import { EditorPage } from '@/components/homebrew/editor/editor-page';
import { SaveBar } from '@/components/homebrew/editor/save-bar';
import { BackgroundForm } from '@/components/homebrew/forms/background-form';
import { FeatForm } from '@/components/homebrew/forms/feat-form';
import { SpeciesForm } from '@/components/homebrew/forms/species-form';
import { SubclassForm } from '@/components/homebrew/forms/subclass-form';
import { SpellForm } from '@/components/homebrew/spell-form/spell-form';
import { useEditorSession } from '@/hooks/homebrew/use-editor-session';
import type { HomebrewKind } from '@/types/record';

const FORMS: Record<HomebrewKind, ComponentType> = {
  spell: SpellForm,
  subclass: SubclassForm,
  background: BackgroundForm,
  feat: FeatForm,
  species: SpeciesForm,
};

export function EntryFormScreen(): ReactElement {
  const { kind, isNew } = useEditorSession();
  const Form = FORMS[kind];
  return (
    <EditorPage title={`${isNew ? 'New' : 'Edit'} ${kind}`} leading="close" footer={<SaveBar />}>
      <Form />
    </EditorPage>
  );
}
