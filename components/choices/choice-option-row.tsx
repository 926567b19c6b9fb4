import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { SelectableRow } from '@/components/choices/selectable-row';
import { formatQuantity } from '@/components/equipment/item-format';
import { IconAction } from '@/components/ui/icon-action';
import type { ChoiceOption } from '@/rules';
import type { SheetChoice } from '@/types/sheet';
import { convertToPlainText } from '@/utils/markdown';

const MAX_EXCERPT_LENGTH = 120;
const HOMEBREW_TAG = { label: 'Homebrew' };
const SUGGESTED_TAG = { label: 'Suggested', tone: 'success' } as const;

interface ChoiceOptionRowProps {
  choice: SheetChoice;
  option: ChoiceOption;
  isSuggested: boolean;
  onToggle: () => void;
  onAddAgain: () => void;
  onOpenDetail?: () => void;
}

export function ChoiceOptionRow({
  choice,
  option,
  isSuggested,
  onToggle,
  onAddAgain,
  onOpenDetail,
}: ChoiceOptionRowProps): ReactElement {
  const { name, summary, text = '', selectedCount, canSelectAgain, unavailableReason, isHomebrew } = option;
  const excerpt = truncate(convertToPlainText(text), { length: MAX_EXCERPT_LENGTH, separator: ' ', omission: '…' });
  const suggestionTag = isSuggested ? SUGGESTED_TAG : undefined;
  const canAddAgain = canSelectAgain && choice.selectedIds.length < choice.count;
  return (
    <SelectableRow
      role={choice.count === 1 ? 'radio' : 'checkbox'}
      title={formatQuantity(name, selectedCount)}
      subtitle={unavailableReason ?? (summary || excerpt)}
      isSelected={selectedCount > 0}
      isDisabled={unavailableReason !== undefined}
      tag={isHomebrew ? HOMEBREW_TAG : suggestionTag}
      accessory={
        canAddAgain && (
          <IconAction icon="plus-circle-outline" label={`Take ${name} again`} color="goldText" onPress={onAddAgain} />
        )
      }
      onPress={onToggle}
      onOpenDetail={onOpenDetail}
    />
  );
}
