import { type ReactElement, useState } from 'react';

import { RollPanels } from '@/components/play/parts/roll-panels';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { SpellDescription } from '@/components/spells/spell-description';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { useSpell } from '@/hooks/use-content';
import { getLowestCastLevel, listSlotPools, resolveSpellRolls } from '@/rules';
import type { CastableSpell } from '@/types/sheet';

interface SpellSheetProps extends OverlayProps {
  castable: CastableSpell;
  /** The level that the dice start at. Default: that of the cheapest cast. */
  slotLevel?: number;
}

/** One of the character's spells: their own DC and dice, then the full text. */
export function SpellSheet({
  sheet,
  playState,
  castable,
  slotLevel: initialLevel,
  onClose,
}: SpellSheetProps): ReactElement {
  const { spell, attackKey, dcKey, sourceLabel } = castable;
  const [slotLevel, setSlotLevel] = useState(initialLevel ?? getLowestCastLevel(sheet, castable));
  const maxSlotLevel = Math.max(slotLevel, ...listSlotPools(playState, sheet).map(({ level }) => level));
  const hasUpcastDice =
    spell.level > 0 && maxSlotLevel > spell.level && spell.rolls?.some(({ perSlotLevel }) => perSlotLevel);
  return (
    <ModalSheet title={spell.name} subtitle={sourceLabel} onClose={onClose}>
      {hasUpcastDice && (
        <RowGroup>
          <ListRow
            title="Slot level"
            accessory={
              <Stepper
                label="slot level"
                value={slotLevel}
                min={spell.level}
                max={maxSlotLevel}
                onChange={setSlotLevel}
              />
            }
          />
        </RowGroup>
      )}
      <RollPanels
        key={slotLevel}
        sheet={sheet}
        attackKey={spell.attack && attackKey}
        save={spell.save && { ability: spell.save, dcKey }}
        rolls={resolveSpellRolls(castable, sheet, slotLevel)}
        isRider={spell.castingKind === 'bonus'}
        onApplied={onClose}
      />
      <SpellDescription spell={spell} />
    </ModalSheet>
  );
}

/** A spell that is on the character or that they concentrate on. Their own shows its dice at the level it was cast. */
export function ActiveSpellSheet({ spellId, ...props }: OverlayProps & { spellId: string }): ReactElement | null {
  const spell = useSpell(spellId);
  const { concentratingOn, concentrationSlotLevel } = props.playState;
  const castable = props.sheet.spells.find((entry) => entry.spell.id === spellId);
  if (castable && spellId === concentratingOn)
    return <SpellSheet {...props} castable={castable} slotLevel={concentrationSlotLevel} />;
  if (!spell) return null;
  return (
    <ModalSheet title={spell.name} onClose={props.onClose}>
      <SpellDescription spell={spell} />
    </ModalSheet>
  );
}
