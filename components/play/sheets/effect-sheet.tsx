import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { VariantPicker } from '@/components/play/parts/variant-picker';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { SpellArt } from '@/components/spells/spell-art';
import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { SPELL_LEVELS } from '@/constants/game';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useAppSelector } from '@/hooks/use-store';
import { isCastOnSelfOnly, scalesWithSlotLevel } from '@/rules';
import { selectSpells } from '@/store/content';
import type { ActiveEffect } from '@/types/play-state';
import type { Spell } from '@/types/spell';

type EffectOptions = Pick<ActiveEffect, 'slotLevel' | 'variantId'>;

function hasEffectOptions({ activeEffect }: Spell): boolean {
  return activeEffect !== undefined && (Boolean(activeEffect.variants?.length) || scalesWithSlotLevel(activeEffect));
}

function EffectOptionsForm({
  spell,
  onStart,
}: {
  spell: Spell;
  onStart: (options: EffectOptions) => void;
}): ReactElement {
  const [slotLevel, setSlotLevel] = useState(spell.level);
  const [variantId, setVariantId] = useState(spell.activeEffect?.variants?.[0]?.id);
  return (
    <>
      <VariantPicker activeEffect={spell.activeEffect} variantId={variantId} onChange={setVariantId} />
      {spell.activeEffect && scalesWithSlotLevel(spell.activeEffect) && (
        <RowGroup>
          <ListRow
            title="Slot level"
            subtitle="The level it was cast at"
            accessory={
              <Stepper
                label="slot level"
                value={slotLevel}
                min={spell.level}
                max={SPELL_LEVELS.length - 1}
                onChange={setSlotLevel}
              />
            }
          />
        </RowGroup>
      )}
      <AppButton label={`Start ${spell.name}`} onPress={() => onStart({ slotLevel, variantId })} />
    </>
  );
}

/** Switches on a spell that an ally, an enemy or an item put on the character. It spends nothing. */
export function EffectSheet({ sheet, onClose }: OverlayProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const spells = useAppSelector(selectSpells);
  const [selectedSpell, setSelectedSpell] = useState<Spell>();
  const effectSpells = sortBy(
    spells.filter(({ activeEffect }) => activeEffect),
    [isCastOnSelfOnly, 'name'],
  );
  const returnToList = (): void => setSelectedSpell(undefined);

  function startEffect(spell: Spell, options: EffectOptions = {}): void {
    executeCommand({ type: 'startEffect', effect: { id: spell.id, sourceKind: 'spell', ...options } });
    onClose();
  }

  if (selectedSpell) {
    return (
      <ModalSheet
        title={selectedSpell.name}
        leading={<IconAction icon="chevron-left" label="All effects" onPress={returnToList} />}
        scrollKey={selectedSpell.id}
        onBack={returnToList}
        onClose={onClose}
      >
        <EffectOptionsForm spell={selectedSpell} onStart={(options) => startEffect(selectedSpell, options)} />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet title="Add an effect" subtitle="A spell that someone or something cast on you" onClose={onClose}>
      <RowGroup>
        {effectSpells.map((spell) => {
          const isActive = sheet.activeEffects.some(({ id }) => id === spell.id);
          return (
            <ListRow
              key={spell.id}
              title={spell.name}
              subtitle={isCastOnSelfOnly(spell) ? `${spell.duration} · From a scroll or an item` : spell.duration}
              leading={<SpellArt imageKey={spell.imageKey} style={styles.art} />}
              trailing={isActive && <Tag label="Active" />}
              isDisabled={isActive}
              hasChevron={!isActive && hasEffectOptions(spell)}
              onPress={() => (hasEffectOptions(spell) ? setSelectedSpell(spell) : startEffect(spell))}
            />
          );
        })}
      </RowGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  art: { width: 36, height: 36, borderRadius: 8 },
});
