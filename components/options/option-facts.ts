import { formatPackage, formatPackageLetter } from '@/components/options/equipment-format';
import { formatPrimaryAbility, formatSizes, type TaggedOption } from '@/components/options/option-entries';
import type { IconName } from '@/components/ui/icon';
import { SKILL_IDS } from '@/constants/game';
import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import { calculateFixedHitPoints, type ContentIndex, getProficiencyName, MULTICLASS_MIN_SCORE } from '@/rules';
import type { Background, ClassDef, EquipmentPackage, Species, TrainingDef } from '@/types/character-option';

export interface OptionFact {
  icon: IconName;
  label: string;
  value: string;
}

const MAX_LISTED_TARGET_COUNT = 12;

/** Describes the proficiencies of `training` whose target starts with `prefix`. */
function formatTraining({ effects, choices }: TrainingDef, prefix: string, index: ContentIndex): string {
  const formatTargets = (targets: string[]): string =>
    targets.map((target) => getProficiencyName(target, index).replace(' saving throws', '')).join(', ');
  const granted = effects.flatMap((effect) =>
    effect.op === 'proficiency' && effect.target.startsWith(prefix) ? effect.target : [],
  );
  const offers = choices.flatMap((choice) => {
    if (choice.kind !== 'proficiency' || !choice.targets[0]?.startsWith(prefix)) return [];
    const { count, targets, name } = choice;
    if (targets[0].startsWith('skill.') && targets.length === SKILL_IDS.length) return `Choose any ${count}`;
    if (targets.length > MAX_LISTED_TARGET_COUNT) return `${name}: choose ${count}`;
    return `Choose ${count}: ${formatTargets(targets)}`;
  });
  return [formatTargets(granted), ...offers].filter(Boolean).join('. ');
}

function createEquipmentFact(packages: EquipmentPackage[], index: ContentIndex): OptionFact {
  const lines = packages.map(
    (entry, packageIndex) => `${formatPackageLetter(packageIndex)}: ${formatPackage(entry, index)}`,
  );
  return { icon: 'bag-personal-outline', label: 'Starting equipment', value: lines.join('\n') };
}

function listClassFacts(classDef: ClassDef, index: ContentIndex): OptionFact[] {
  const { hitDie, startingTraining, multiclassTraining, spellAbility } = classDef;
  const multiclassGains = formatTraining(multiclassTraining, '', index);
  return [
    { icon: 'star-four-points-outline', label: 'Primary ability', value: formatPrimaryAbility(classDef) },
    {
      icon: 'heart-outline',
      label: 'Hit Points',
      value: `${hitDie} at level 1, then 1d${hitDie} or ${calculateFixedHitPoints(hitDie)} a level, each plus your Constitution modifier`,
    },
    { icon: 'auto-fix', label: 'Spellcasting ability', value: spellAbility ? ABILITY_NAMES[spellAbility] : '' },
    { icon: 'shield-star-outline', label: 'Saving throws', value: formatTraining(startingTraining, 'save.', index) },
    { icon: 'school-outline', label: 'Skills', value: formatTraining(startingTraining, 'skill.', index) },
    { icon: 'sword', label: 'Weapons', value: formatTraining(startingTraining, 'weapon.', index) },
    { icon: 'shield-outline', label: 'Armor', value: formatTraining(startingTraining, 'armor.', index) || 'None' },
    { icon: 'hammer-wrench', label: 'Tools', value: formatTraining(startingTraining, 'tool.', index) },
    createEquipmentFact(classDef.startingEquipment, index),
    {
      icon: 'call-split',
      label: 'Multiclass prerequisite',
      value: `${MULTICLASS_MIN_SCORE} or more in ${formatPrimaryAbility(classDef)}`,
    },
    { icon: 'plus-box-multiple-outline', label: 'Training as a later class', value: multiclassGains },
  ];
}

function listSpeciesFacts(species: Species): OptionFact[] {
  return [
    { icon: 'human-male-height', label: 'Size', value: formatSizes(species) },
    { icon: 'run', label: 'Speed', value: `${species.speed} ft.` },
    { icon: 'eye-outline', label: 'Darkvision', value: species.darkvision > 0 ? `${species.darkvision} ft.` : 'None' },
  ];
}

function listBackgroundFacts(background: Background, index: ContentIndex): OptionFact[] {
  const abilityNames = background.abilityOptions.map((ability) => ABILITY_NAMES[ability]).join(', ');
  const toolNames = background.toolIds.map((toolId) => getProficiencyName(`tool.${toolId}`, index));
  return [
    { icon: 'arm-flex-outline', label: 'Ability scores', value: `${abilityNames}: +2 and +1, or +1 to each` },
    { icon: 'school-outline', label: 'Skills', value: background.skills.map((id) => SKILL_NAMES[id]).join(', ') },
    {
      icon: 'hammer-wrench',
      label: 'Tool',
      value: `${toolNames.length > 1 ? 'Choose 1: ' : ''}${toolNames.join(', ')}`,
    },
    createEquipmentFact(background.startingEquipment, index),
  ];
}

/** A fact that the option does not have has an empty `value`. */
export function listOptionFacts({ kind, entry }: TaggedOption, index: ContentIndex): OptionFact[] {
  switch (kind) {
    case 'class':
      return listClassFacts(entry, index);
    case 'species':
      return listSpeciesFacts(entry);
    case 'background':
      return listBackgroundFacts(entry, index);
    case 'subclass': {
      const className = index.classes.get(entry.classId)?.name;
      const level = index.classes
        .get(entry.classId)
        ?.features.find(({ choices }) => choices?.some((choice) => choice.kind === 'subclass'))?.level;
      return [{ icon: 'key-outline', label: 'Prerequisite', value: level ? `${className} level ${level}` : '' }];
    }
    case 'feat':
    case 'invocation':
      return [
        { icon: 'key-outline', label: 'Prerequisite', value: entry.prerequisite || 'None' },
        { icon: 'repeat', label: 'Repeatable', value: entry.isRepeatable ? 'You can take it more than once' : '' },
      ];
  }
}
