import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CollapsibleGroup } from '@/components/play/parts/collapsible-group';
import { VariantPicker } from '@/components/play/parts/variant-picker';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { SpellArt } from '@/components/spells/spell-art';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { TextField } from '@/components/ui/text-field';
import { SPELL_LEVELS } from '@/constants/game';
import { useEffectSummary } from '@/hooks/play/use-effect-summary';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useAppSelector } from '@/hooks/use-store';
import {
  isCastOnSelfByDefault,
  isCastOnSelfOnly,
  isHelpfulEffect,
  isReminderEffect,
  scalesWithSlotLevel,
} from '@/rules';
import { selectSpells } from '@/store/content';
import type { ActiveEffect } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';
import type { Spell } from '@/types/spell';

const GROUP_TITLES = ['Helpful spells', 'Auras and personal spells', 'Harmful spells'] as const;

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

function getGroupTitle(spell: Spell): (typeof GROUP_TITLES)[number] {
  if (isCastOnSelfOnly(spell)) return 'Auras and personal spells';
  const isHelpful = isCastOnSelfByDefault(spell) || (spell.activeEffect && isHelpfulEffect(spell.activeEffect));
  return isHelpful ? 'Helpful spells' : 'Harmful spells';
}

/** The common effects come first: those that change a number, from the lowest level up. */
function sortEffectSpells(spells: Spell[]): Spell[] {
  return sortBy(spells, [({ activeEffect }) => activeEffect && isReminderEffect(activeEffect), 'level', 'name']);
}

function EffectList({ sheet, onSelect }: { sheet: Sheet; onSelect: (spell: Spell) => void }): ReactElement {
  const spells = useAppSelector(selectSpells);
  const summarizeEffect = useEffectSummary();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = spells.filter(({ name, activeEffect }) => activeEffect && name.toLowerCase().includes(searchText));
  const spellsByGroup = groupBy(sortEffectSpells(matches), getGroupTitle);

  function renderRow(spell: Spell): ReactElement {
    const isActive = sheet.activeEffects.some(({ id }) => id === spell.id);
    return (
      <ListRow
        key={spell.id}
        title={spell.name}
        subtitle={summarizeEffect(spell.activeEffect) || spell.duration}
        leading={<SpellArt imageKey={spell.imageKey} style={styles.art} />}
        trailing={isActive && <Tag label="Active" />}
        isDisabled={isActive}
        hasChevron={!isActive && hasEffectOptions(spell)}
        onPress={() => onSelect(spell)}
      />
    );
  }

  return (
    <>
      <TextField label="Find an effect" placeholder="Haste" value={query} onChangeText={setQuery} autoCorrect={false} />
      {matches.length === 0 && (
        <AppText color="secondaryText">
          No such spell changes your own numbers. To add a bonus yourself, tap the number in Play.
        </AppText>
      )}
      {GROUP_TITLES.filter((title) => title in spellsByGroup).map((title) => (
        <CollapsibleGroup
          key={`${title}-${searchText !== ''}`}
          title={title}
          startsCollapsed={searchText === '' && title !== GROUP_TITLES[0]}
        >
          {spellsByGroup[title].map(renderRow)}
        </CollapsibleGroup>
      ))}
    </>
  );
}

/** Switches on a spell that an ally, an enemy or an item put on the character. It spends nothing. */
export function EffectSheet({ sheet, onClose }: OverlayProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const [selectedSpell, setSelectedSpell] = useState<Spell>();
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
      <EffectList
        sheet={sheet}
        onSelect={(spell) => (hasEffectOptions(spell) ? setSelectedSpell(spell) : startEffect(spell))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  art: { width: 36, height: 36, borderRadius: 8 },
});
