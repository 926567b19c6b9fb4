import type { TaggedEntry } from '@/rules/homebrew/kinds';
import type { Benefits, ChoiceDef, ChoiceOptionDef } from '@/types/feature';

/** A set of benefits with its property path inside the entry. The path of a feat's own benefits is empty. */
export interface BenefitsNode {
  benefits: Benefits;
  path: (string | number)[];
}

export function listInlineOptions(choice: ChoiceDef): ChoiceOptionDef[] {
  if (choice.kind === 'option') return choice.options;
  return choice.kind === 'feat' ? (choice.extraOptions ?? []) : [];
}

/** Returns `benefits` and the benefits of every option below it. */
export function listBenefitsNodes(benefits: Benefits, path: BenefitsNode['path'] = []): BenefitsNode[] {
  const optionNodes = (benefits.choices ?? []).flatMap((choice, choiceIndex) => {
    const listPath = [...path, 'choices', choiceIndex, choice.kind === 'option' ? 'options' : 'extraOptions'];
    return listInlineOptions(choice).flatMap((option, index) => listBenefitsNodes(option, [...listPath, index]));
  });
  return [{ benefits, path }, ...optionNodes];
}

export function listEntryNodes({ kind, entry }: TaggedEntry): BenefitsNode[] {
  switch (kind) {
    case 'subclass':
      return entry.features.flatMap((feature, index) => listBenefitsNodes(feature, ['features', index]));
    case 'species':
      return entry.traits.flatMap((trait, index) => listBenefitsNodes(trait, ['traits', index]));
    case 'feat':
      return listBenefitsNodes(entry);
    default:
      return [];
  }
}

/** Returns a deep copy of `data` in which each string property is replaced by `mapString(value, propertyName)`. */
export function mapStrings<Data>(
  data: Data,
  mapString: (value: string, key: string) => string | undefined,
  key = '',
): Data {
  if (typeof data === 'string') return mapString(data, key) as Data;
  if (Array.isArray(data)) return data.map((item) => mapStrings(item, mapString, key)) as Data;
  if (typeof data !== 'object' || data === null) return data;
  const entries = Object.entries(data).map(([name, value]) => [name, mapStrings(value, mapString, name)]);
  return Object.fromEntries(entries) as Data;
}
