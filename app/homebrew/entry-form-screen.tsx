import type { ComponentType, ReactElement } from 'react';

import { PreviewAction } from '@/components/homebrew/editor/preview-action';
import { SaveBar } from '@/components/homebrew/editor/save-bar';
import { BackgroundForm } from '@/components/homebrew/forms/background-form';
import { FeatForm } from '@/components/homebrew/forms/feat-form';
import { SpeciesForm } from '@/components/homebrew/forms/species-form';
import { SubclassForm } from '@/components/homebrew/forms/subclass-form';
import { SpellForm } from '@/components/homebrew/spell-form/spell-form';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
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
  const header = (
    <ScreenHeader title={`${isNew ? 'New' : 'Edit'} ${kind}`} leading="close">
      <PreviewAction />
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={<SaveBar />}>
      <Form />
    </Screen>
  );
}
