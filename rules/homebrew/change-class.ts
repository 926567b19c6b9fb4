import { mapStrings } from '@/rules/homebrew/traverse';
import type { FeatureDef } from '@/types/feature';

/** Returns `features` with every reference to the class `previousClassId`, such as its level, pointing at `classId`. */
export function changeFeatureClass(features: FeatureDef[], previousClassId: string, classId: string): FeatureDef[] {
  return mapStrings(features, (value, key) => (key === 'classId' && value === previousClassId ? classId : value));
}
