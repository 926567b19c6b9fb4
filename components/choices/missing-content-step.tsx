import type { ReactElement } from 'react';

import type { EditorProps } from '@/components/builder/editor-props';
import { OptionPicker } from '@/components/options/option-picker';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScrollColumn } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { removeMissingContent } from '@/rules';
import { replaceClass } from '@/store/builder/selections';
import type { OpenItem } from '@/types/sheet';

interface MissingContentStepProps extends EditorProps {
  item: Extract<OpenItem, { kind: 'missingContent' }>;
  isResolved: boolean;
}

/** Replaces or removes a reference to content that is no longer in the library. */
export function MissingContentStep({ character, item, isResolved, onChange }: MissingContentStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { contentKind, contentId, detail, classId } = item;
  const notice = <Notice icon="alert-circle-outline" tone="danger" title={detail} message="Choose a replacement." />;

  if (contentKind === 'species' || contentKind === 'background') {
    const field = contentKind === 'species' ? 'speciesId' : 'backgroundId';
    return (
      <OptionPicker
        kind={contentKind}
        selectedId={character[field]}
        header={isResolved ? undefined : notice}
        onSelect={(optionId) => onChange({ ...character, [field]: optionId })}
      />
    );
  }
  if (contentKind === 'class' && !isResolved) {
    return (
      <OptionPicker kind="class" header={notice} onSelect={(id) => onChange(replaceClass(character, contentId, id))} />
    );
  }

  function renderState(): ReactElement {
    if (isResolved)
      return <EmptyState icon="check-bold" title="Sorted out" message="Your character no longer needs it." />;
    if (contentKind === 'item' || classId) {
      const action = {
        label: `Remove the ${contentKind}`,
        onPress: () => onChange(removeMissingContent(character, item)),
      };
      return <EmptyState icon="book-remove-outline" title="No longer available" message={detail} action={action} />;
    }
    return (
      <EmptyState
        icon="book-remove-outline"
        title="No longer available"
        message={`${detail} Edit the homebrew that grants it, or choose something else in your build.`}
        action={{ label: 'Edit build', onPress: () => navigation.navigate('EditBuild', { characterId: character.id }) }}
      />
    );
  }
  return <ScrollColumn>{renderState()}</ScrollColumn>;
}
