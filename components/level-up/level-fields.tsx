import type { ReactElement } from 'react';

import { HitPointsPicker } from '@/components/level-up/hit-points-picker';
import { LevelClassList } from '@/components/level-up/level-class-list';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import type { Character, LevelEntry } from '@/types/character';

interface LevelFieldsProps {
  /** The character without the level in question. */
  character: Character;
  entry: LevelEntry;
  /** The first level always has the Hit Die's maximum. */
  isFirstLevel?: boolean;
  onChange: (entry: LevelEntry) => void;
}

/** The two decisions of a level: its class and its Hit Points. */
export function LevelFields({ character, entry, isFirstLevel, onChange }: LevelFieldsProps): ReactElement {
  const { classId, hitDieRoll } = entry;
  const hitDie = useContentIndex().classes.get(classId)?.hitDie;
  return (
    <>
      <LevelClassList
        character={character}
        selectedId={classId}
        onSelect={(id) => onChange(id === classId ? entry : { classId: id })}
      />
      {hitDie !== undefined && !isFirstLevel && (
        <HitPointsPicker
          hitDie={hitDie}
          roll={hitDieRoll}
          onChange={(roll) => onChange(roll === undefined ? { classId } : { classId, hitDieRoll: roll })}
        />
      )}
    </>
  );
}
