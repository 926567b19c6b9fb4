import { ABILITY_NAMES } from '@/constants/labels';
import { resolveAmount } from '@/rules/amounts';
import { findOwnerClass, type Build, type BuildChoice, type Owner } from '@/rules/progression/build';
import { findSpellFilterProblem, listGrantedSpellIds } from '@/rules/progression/spell-filter';
import { joinNames } from '@/rules/text';
import type { Feat, Invocation, Requirements } from '@/types/character-option';
import type { Ability } from '@/types/game';

/** The point in a character's history at which a prerequisite is checked. */
type BuildPosition = Pick<BuildChoice, 'index' | 'characterLevel'>;

/** Returns the score with the permanent increases gained before the choice at `choiceIndex`. */
export function calculateScoreAt(build: Build, ability: Ability, choiceIndex: number): number {
  const target = `ability.${ability}`;
  let score = build.character.abilities[ability];
  for (const { effect, choiceCount } of build.effects) {
    if (choiceCount > choiceIndex) break;
    if (effect.op === 'add' && effect.target === target && !effect.requires && !effect.circumstance) {
      score = Math.max(score, Math.min(effect.cap ?? Infinity, score + resolveAmount(effect.value, build)));
    }
  }
  return score;
}

function listUnmetRequirements(build: Build, position: BuildPosition, requirements: Requirements = {}): string[] {
  const { minLevel, ability, featureName, invocationId } = requirements;
  const unmet: string[] = [];
  if (minLevel && position.characterLevel < minLevel) unmet.push(`level ${minLevel}`);
  if (ability?.abilities.every((id) => calculateScoreAt(build, id, position.index) < ability.score)) {
    const abilityNames = ability.abilities.map((id) => ABILITY_NAMES[id]);
    unmet.push(`${joinNames(abilityNames, 'or')} ${ability.score}`);
  }
  if (featureName && (build.featureNames.get(featureName) ?? Infinity) > position.index) {
    unmet.push(`the ${featureName} feature`);
  }
  if (invocationId && !build.invocationIds.includes(invocationId)) {
    unmet.push(build.index.invocations.get(invocationId)?.name ?? 'another invocation');
  }
  return unmet;
}

function formatUnmet(unmet: string[]): string | undefined {
  return unmet.length > 0 ? `Requires ${joinNames(unmet)}.` : undefined;
}

/** Returns why `feat` cannot be taken at `position`, or undefined when it can. */
export function findFeatProblem(build: Build, position: BuildPosition, feat: Feat): string | undefined {
  const heldFeat = feat.isRepeatable ? undefined : build.feats.find(({ definition }) => definition === feat.id);
  if (heldFeat) return `You already have it from ${heldFeat.source.sourceLabel}.`;
  return formatUnmet(listUnmetRequirements(build, position, feat.requirements));
}

/** An invocation that improves a known spell needs a different such spell for each copy. */
function hasSpellToImprove(build: Build, owner: Owner, invocation: Invocation, copyCount: number): boolean {
  return (invocation.choices ?? []).every((choice) => {
    if (choice.kind !== 'spell' || choice.filter.from !== 'known') return true;
    const matchingIds = listGrantedSpellIds(build, owner).filter((spellId) => {
      const spell = build.index.spells.get(spellId);
      return spell && !findSpellFilterProblem(build, owner, choice.filter, spell);
    });
    return matchingIds.length > copyCount;
  });
}

/** Returns why `invocation` cannot be taken in `choice`, or undefined when it can. */
export function findInvocationProblem(build: Build, choice: BuildChoice, invocation: Invocation): string | undefined {
  const copyCount = build.invocationIds.filter((id) => id === invocation.id).length;
  if (copyCount > 0 && !invocation.isRepeatable) return 'You already have it.';

  const ownerClass = findOwnerClass(build, choice.source.owner);
  const unmet = listUnmetRequirements(build, { ...choice, characterLevel: build.level }, invocation.requirements);
  if ((ownerClass?.level ?? build.level) < invocation.minLevel) {
    unmet.unshift(`${ownerClass?.definition.name ?? 'character'} level ${invocation.minLevel}`);
  }
  if (!hasSpellToImprove(build, choice.source.owner, invocation, copyCount)) {
    unmet.push(`${copyCount > 0 ? 'another' : 'a'} cantrip that it can improve`);
  }
  return formatUnmet(unmet);
}
