import countBy from 'lodash/countBy';

import { formatQuantity } from '@/components/equipment/item-format';
import type { IconName } from '@/components/ui/icon';
import type { ContentIndex } from '@/rules';
import { describeOption } from '@/rules/progression/option-description';
import type { ChoiceDef } from '@/types/feature';
import type { OpenItem, Sheet, SheetChoice, SheetFeature } from '@/types/sheet';

export const CHOICE_ICONS: Record<ChoiceDef['kind'], IconName> = {
  option: 'source-branch',
  proficiency: 'school-outline',
  expertise: 'star-circle-outline',
  abilityIncrease: 'arm-flex-outline',
  feat: 'medal-outline',
  subclass: 'shield-crown-outline',
  invocation: 'eye-circle-outline',
  weaponMastery: 'sword-cross',
  weapon: 'sword',
  spell: 'auto-fix',
};

export function findChoice(sheet: Sheet, choiceId: string): SheetChoice | undefined {
  return sheet.choices.find(({ id }) => id === choiceId);
}

export function getItemIcon(item: OpenItem, sheet: Sheet): IconName {
  if (item.kind === 'preparedSpells') return 'book-open-variant';
  const choice = item.kind === 'choice' ? findChoice(sheet, item.choiceId) : undefined;
  return choice ? CHOICE_ICONS[choice.definition.kind] : 'alert-circle-outline';
}

/** "Arcana, History" or "Intelligence +2, Wisdom +1". */
export function formatSelections({ definition, selectedIds }: SheetChoice, index: ContentIndex): string {
  return Object.entries(countBy(selectedIds))
    .map(([optionId, count]) => {
      const { name } = describeOption(definition, optionId, index);
      if (definition.kind === 'abilityIncrease') return `${name}\u00A0+${count}`;
      return formatQuantity(name, count);
    })
    .join(', ');
}

export function formatChoiceProgress({ selectedIds, count }: SheetChoice): string {
  return `${selectedIds.length} of ${count} chosen`;
}

export function formatPreparedSpells(sheet: Sheet, classId: string, index: ContentIndex): string {
  const spellIds = sheet.spellcasting.find((casting) => casting.classId === classId)?.preparedSpellIds ?? [];
  return spellIds.flatMap((spellId) => index.spells.get(spellId)?.name ?? []).join(', ');
}

/** Returns the feature whose rules explain `choice`. */
export function findOwningFeature(sheet: Sheet, choice: SheetChoice): SheetFeature | undefined {
  return sheet.features.find(
    ({ name, sourceLabel }) =>
      choice.sourceLabel === `${name} (${sourceLabel})` ||
      (choice.sourceLabel === sourceLabel && choice.definition.name === name),
  );
}
