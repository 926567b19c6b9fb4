import keyBy from 'lodash/keyBy';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { listCopyableSpells, listPreparableSpells, toggleCopiedSpell, togglePreparedSpell } from '@/rules';
import { selectContent } from '@/store/content';
import { applyCharacterEdit } from '@/store/sheet/character-edits';
import type { CharacterView } from '@/store/sheet/selectors';
import type { Spell } from '@/types/spell';

/** `available` lists what the class can prepare, `prepared` what it has, and `copy` what its spellbook can take. */
export type PreparationMode = 'available' | 'prepared' | 'copy';

export interface SpellStatus {
  isChecked: boolean;
  alwaysPreparedSource?: string;
}

export interface Preparation {
  mode: PreparationMode;
  setMode: (mode: PreparationMode) => void;
  spells: Spell[];
  getStatus: (spellId: string) => SpellStatus;
  toggleSpell: (spellId: string) => void;
  /** Why the last toggle was refused. */
  refusalReason?: string;
}

export function usePreparation({ character, sheet }: CharacterView, classId: string): Preparation {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectContent);
  const [mode, setMode] = useState<PreparationMode>('available');
  const [refusalReason, setRefusalReason] = useState<string>();
  const preparable = listPreparableSpells(classId, sheet, content);
  const preparableById = keyBy(preparable, ({ spell }) => spell.id);
  const copiedIds = character.copiedSpellIds[classId] ?? [];

  function listSpells(): Spell[] {
    if (mode === 'copy') {
      return [
        ...content.spells.filter(({ id }) => copiedIds.includes(id)),
        ...listCopyableSpells(classId, sheet, content),
      ];
    }
    return preparable
      .filter(({ isPrepared, alwaysPreparedSource }) => mode === 'available' || isPrepared || alwaysPreparedSource)
      .map(({ spell }) => spell);
  }

  function getStatus(spellId: string): SpellStatus {
    if (mode === 'copy') return { isChecked: copiedIds.includes(spellId) };
    const entry = preparableById[spellId];
    return { isChecked: entry?.isPrepared ?? false, alwaysPreparedSource: entry?.alwaysPreparedSource };
  }

  function toggleSpell(spellId: string): void {
    const toggle = mode === 'copy' ? toggleCopiedSpell : togglePreparedSpell;
    setRefusalReason(
      dispatch(
        applyCharacterEdit(character.id, (latest, latestSheet) =>
          toggle(latest, classId, spellId, latestSheet, content),
        ),
      ),
    );
  }

  function changeMode(nextMode: PreparationMode): void {
    setMode(nextMode);
    setRefusalReason(undefined);
  }

  return { mode, setMode: changeMode, spells: listSpells(), getStatus, toggleSpell, refusalReason };
}
