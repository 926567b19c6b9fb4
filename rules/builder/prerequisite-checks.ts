import { createRuleCheck, refuse, type RuleCheck } from '@/rules/builder/results';
import { findMulticlassProblem } from '@/rules/multiclassing';
import { collectBuild } from '@/rules/progression/collect-build';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

/** Checks the primary abilities of the new class and of every current one. A first or current class always passes. */
export function checkMulticlassPrerequisite(classId: string, character: Character, content: Content): RuleCheck {
  const build = collectBuild(character, content);
  const newClass = build.index.classes.get(classId);
  if (!newClass) return refuse("That class isn't in your library.");
  if (build.level === 0 || build.classes.some((entry) => entry.classId === classId)) return { isAllowed: true };

  const classDefs = [newClass, ...build.classes.map(({ definition }) => definition)];
  return createRuleCheck(classDefs.flatMap((classDef) => findMulticlassProblem(build, classDef) ?? []).join(' '));
}
