import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/homebrew/fields/option-sheet';
import { createSpellOptions, type FieldOption } from '@/components/homebrew/fields/options';
import { useAppSelector } from '@/hooks/use-store';
import { selectContent } from '@/store/content';

interface LinkSheetProps {
  /** The option's value is the link's target. */
  onPick: (option: FieldOption) => void;
  onClose: () => void;
}

export function LinkSheet({ onPick, onClose }: LinkSheetProps): ReactElement {
  const { glossaryEntries, spells } = useAppSelector(selectContent);
  const options = [
    ...glossaryEntries.map(({ id, title }) => ({ value: `rule:${id}`, label: title, subtitle: 'Rule' })),
    ...createSpellOptions(spells).map((option) => ({ ...option, value: `spell:${option.value}` })),
  ];
  return <OptionSheet title="Link a rule or spell" options={options} values={[]} onPick={onPick} onClose={onClose} />;
}
