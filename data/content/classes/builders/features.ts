import type { ChoiceDef, ChoiceOptionDef, FeatureDef } from '@/types/feature';
import type { SkillId } from '@/types/game';

export type FeatureEntry = Omit<FeatureDef, 'id'>;

function createSlug(name: string): string {
  return name.toLowerCase().replaceAll("'", '').replaceAll(' ', '-');
}

/** Sorts `entries` by level and gives each the id `<ownerId>/<level>/<slug of its name>`. */
export function createFeatures(ownerId: string, entries: FeatureEntry[]): FeatureDef[] {
  return entries
    .map((entry) => ({ id: `${ownerId}/${entry.level}/${createSlug(entry.name)}`, ...entry }))
    .sort((first, second) => first.level - second.level);
}

export function createSubclassFeature(className: string, suggestedSubclassId: string): FeatureEntry {
  const name = `${className} Subclass`;
  return {
    level: 3,
    name,
    text: `Pick the specialty that shapes your ${className} from here on. You have every feature of that subclass up to your ${className} level, and the rest arrive as you level up.`,
    choices: [
      { kind: 'subclass', id: `${createSlug(className)}/subclass`, name, count: 1, suggested: [suggestedSubclassId] },
    ],
  };
}

export function createAbilityScoreFeatures(classId: string, levels = [4, 8, 12, 16]): FeatureEntry[] {
  return levels.map((level) => ({
    level,
    name: 'Ability Score Improvement',
    text: 'Take a feat: Ability Score Improvement, or any other whose prerequisites you meet.',
    choices: [
      {
        kind: 'feat',
        id: `${classId}/${level}/feat`,
        name: 'Feat',
        count: 1,
        suggested: ['ability-score-improvement'],
      },
    ],
  }));
}

export function createEpicBoonFeature(classId: string, suggestedFeatName: string): FeatureEntry {
  return {
    level: 19,
    name: 'Epic Boon',
    text: `Take a feat: an Epic Boon, or any other whose prerequisites you meet. ${suggestedFeatName} suits this class.`,
    choices: [
      {
        kind: 'feat',
        id: `${classId}/19/feat`,
        name: 'Epic Boon',
        count: 1,
        suggested: [createSlug(suggestedFeatName)],
      },
    ],
  };
}

export function createExtraAttackFeature(): FeatureEntry {
  return {
    level: 5,
    name: 'Extra Attack',
    text: 'The [Attack](rule:attack) action gives you two attacks on your turn. Gaining this feature from a second class adds no more.',
    effects: [{ op: 'set', target: 'attack.count', value: 2 }],
  };
}

export function createExpertiseFeature(classId: string, level: number, suggestedSkillIds: SkillId[]): FeatureEntry {
  return {
    level,
    name: 'Expertise',
    text: `Pick two skills that you are proficient in and that don't have [Expertise](rule:expertise) yet. They gain it, which doubles your [Proficiency Bonus](rule:proficiency-bonus) on their checks.`,
    choices: [
      {
        kind: 'expertise',
        id: `${classId}/${level}/expertise`,
        name: 'Expertise',
        count: 2,
        suggested: suggestedSkillIds.map((skillId) => `skill.${skillId}`),
      },
    ],
  };
}

export function createFightingStyleChoice(
  id: string,
  suggested: string[],
  extraOptions?: ChoiceOptionDef[],
): ChoiceDef {
  return {
    kind: 'feat',
    id,
    name: 'Fighting Style',
    count: 1,
    categories: ['fighting-style'],
    suggested,
    extraOptions,
  };
}

/** The Paladin's, Ranger's and Rogue's Weapon Mastery: always two weapons, both replaceable on a Long Rest. */
export function createSwappableMasteryFeature(classId: string, suggestedWeaponIds: string[]): FeatureEntry {
  return {
    level: 1,
    name: 'Weapon Mastery',
    text: `Pick two kinds of weapon that you are proficient with. Their [mastery properties](rule:weapon-mastery) work for you.

After a [Long Rest](rule:long-rest), you can swap either pick or both.`,
    choices: [
      {
        kind: 'weaponMastery',
        id: `${classId}/weapon-mastery`,
        name: 'Weapon Mastery',
        count: 2,
        suggested: suggestedWeaponIds,
      },
    ],
  };
}

export function createEvasionFeature(classId: string): FeatureEntry {
  return {
    level: 7,
    name: 'Evasion',
    text: `When a Dexterity save would halve an effect's damage, you do better:

- **Success:** no damage.
- **Failure:** half damage.

This doesn't work while you are [Incapacitated](rule:incapacitated).`,
    actions: [
      {
        id: `${classId}/evasion`,
        name: 'Evasion',
        actionType: 'free',
        summary: 'On a Dexterity save for half damage, take none on a success and half on a failure.',
        requires: ['notIncapacitated'],
      },
    ],
  };
}
