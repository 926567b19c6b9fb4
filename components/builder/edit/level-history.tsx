import type { ReactElement } from 'react';

import { CHOICE_ICONS, formatSelections } from '@/components/choices/choice-format';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Character, LevelEntry } from '@/types/character';
import type { Sheet } from '@/types/sheet';

function describeHitPoints({ hitDieRoll }: LevelEntry, levelIndex: number): string {
  if (levelIndex === 0) return 'Starting class';
  return hitDieRoll === undefined ? 'Fixed Hit Points' : `Rolled ${hitDieRoll} for Hit Points`;
}

interface LevelHistoryProps {
  character: Character;
  sheet: Sheet;
}

/** Every level with the choices that it brought. Each row opens its editor. */
export function LevelHistory({ character: { id: characterId, levels }, sheet }: LevelHistoryProps): ReactElement {
  const navigation = useAppNavigation();
  const index = useContentIndex();
  return (
    <>
      {levels.map((entry, levelIndex) => {
        const classLevel = levels.slice(0, levelIndex + 1).filter(({ classId }) => classId === entry.classId).length;
        const choices = sheet.choices.filter(({ characterLevel }) => characterLevel === levelIndex + 1);
        return (
          <Section key={levelIndex} title={`Level ${levelIndex + 1}`}>
            <RowGroup>
              <ListRow
                icon="stairs-up"
                title={`${index.classes.get(entry.classId)?.name ?? 'Missing class'} ${classLevel}`}
                subtitle={describeHitPoints(entry, levelIndex)}
                hasChevron
                onPress={() =>
                  navigation.navigate('ChangeDecision', { characterId, target: { kind: 'level', levelIndex } })
                }
              />
              {choices.map((choice) => (
                <ListRow
                  key={choice.id}
                  icon={CHOICE_ICONS[choice.definition.kind]}
                  title={choice.definition.name}
                  subtitle={[choice.sourceLabel, formatSelections(choice, index)].filter(Boolean).join(': ')}
                  trailing={choice.selectedIds.length < choice.count && <Tag label="Open" />}
                  hasChevron
                  onPress={() => navigation.navigate('Choices', { characterId, choiceId: choice.id })}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
    </>
  );
}
