import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import { SelectableRow } from '@/components/choices/selectable-row';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useOptionDetail } from '@/hooks/builder/use-option-detail';
import { useAppSelector } from '@/hooks/use-store';
import { checkMulticlassPrerequisite, MULTICLASS_MIN_SCORE } from '@/rules';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { ClassDef } from '@/types/character-option';

interface LevelClassListProps {
  /** The character without the level in question. */
  character: Character;
  selectedId: string;
  onSelect: (classId: string) => void;
}

/** The class of one level: a current class, or a new one whose prerequisite is met. */
export function LevelClassList({ character, selectedId, onSelect }: LevelClassListProps): ReactElement {
  const content = useAppSelector(selectContent);
  const [isExpanded, setIsExpanded] = useState(false);
  const countLevels = (id: string): number => character.levels.filter(({ classId }) => classId === id).length;
  const [listedClasses, otherClasses] = partition(
    content.classes,
    ({ id }) => countLevels(id) > 0 || id === selectedId,
  );

  function selectClass(classId: string): void {
    setIsExpanded(false);
    onSelect(classId);
  }
  const openDetail = useOptionDetail('class', selectClass);

  function renderClass({ id, name, summary }: ClassDef): ReactElement {
    const check = checkMulticlassPrerequisite(id, character, content);
    const unavailableReason = check.isAllowed ? undefined : check.reason;
    const level = countLevels(id);
    const isPicked = id === selectedId;
    return (
      <SelectableRow
        key={id}
        role="radio"
        title={name}
        subtitle={unavailableReason ?? (level > 0 ? `Level ${level} to ${level + 1}` : summary)}
        isSelected={isPicked}
        isDisabled={!check.isAllowed && !isPicked}
        onPress={() => selectClass(id)}
        onOpenDetail={() => openDetail(id, { isPicked, unavailableReason })}
      />
    );
  }

  return (
    <Section title="Class">
      <RowGroup>
        {listedClasses.map(renderClass)}
        {otherClasses.length > 0 && (
          <DisclosureRow
            icon="call-split"
            title="Another class"
            subtitle={`Multiclassing needs ${MULTICLASS_MIN_SCORE} in the primary ability of the new class and of each class that you have.`}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
        {isExpanded && otherClasses.map(renderClass)}
      </RowGroup>
    </Section>
  );
}
